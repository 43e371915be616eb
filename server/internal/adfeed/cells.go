package adfeed

import (
	"fmt"
	"strings"

	"lotside/internal/money"
)

const (
	maxTitleLength       = 150
	maxDescriptionLength = 5000
)

// getText returns an optional field on one line, or "".
func getText(field *string) string {
	if field == nil {
		return ""
	}
	return strings.Join(strings.Fields(*field), " ")
}

func hasText(field *string) bool {
	return getText(field) != ""
}

func formatPrice(price *money.Cents) string {
	if price == nil {
		return ""
	}
	return price.String() + " USD"
}

func getTitle(source row) string {
	return truncateText(source.Title, maxTitleLength)
}

// getDescription never returns "", because both channels require a description.
func getDescription(source row) string {
	if !hasText(source.Description) {
		return fmt.Sprintf("%s for sale at %s in %s.", source.Title, source.location.Name, source.location.City)
	}
	// A leading list marker would be escaped as a formula, and the ad would show the apostrophe.
	return truncateText(strings.TrimPrefix(getText(source.Description), "- "), maxDescriptionLength)
}

func truncateText(text string, maxCharacterCount int) string {
	return fmt.Sprintf("%.*s", maxCharacterCount, text)
}
