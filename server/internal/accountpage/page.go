// Package accountpage renders the pages that mailed invitation and reset links open.
package accountpage

import (
	"bytes"
	_ "embed"
	"fmt"
	"html/template"

	"lotside/internal/auth"
	"lotside/internal/team"
)

// ContentSecurityPolicy allows only what a page uses: its logo, inline style and form.
const ContentSecurityPolicy = "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'; form-action 'self'; " +
	"frame-ancestors 'none'; base-uri 'none'"

//go:embed page.gohtml
var pageSource string

var pageTemplate = template.Must(template.New("page").Parse(pageSource))

// Page is a card with a message. It has a form if SubmitLabel is set.
type Page struct {
	Title       string
	Message     string
	Error       string
	SubmitLabel string

	Token            string
	Email            string
	DisplayName      string
	HasNameField     bool
	HasPasswordField bool
}

// ExpiredLink is the page for a token that is unknown, used or too old.
var ExpiredLink = Page{
	Title: "This link no longer works",
	Message: "It has expired or was already used. For a new one, tap “Forgot password?” in the Lotside app, " +
		"or ask your dealer admin to resend your invitation.",
}

// NewResetForm returns the page that asks user for a new password.
func NewResetForm(user auth.User, token string) Page {
	return Page{
		Title:            "Choose a password",
		Message:          "You'll use it to sign in to Lotside as " + user.Email + ".",
		SubmitLabel:      "Save password",
		Token:            token,
		Email:            user.Email,
		HasPasswordField: true,
	}
}

// NewResetResult returns the page that follows a reset.
func NewResetResult(user auth.User) Page {
	return Page{Title: "Password saved", Message: formatSignInInstruction(user.Email)}
}

// NewInvitationForm returns the page that accepts an invitation.
func NewInvitationForm(link team.InvitationLink, token, displayName string) Page {
	message := "Set up your Lotside account for " + link.Email + "."
	if link.HasPassword {
		message = "This store will be added to your Lotside account, " + link.Email + "."
	}
	return Page{
		Title:            "Join " + link.LocationName,
		Message:          message,
		SubmitLabel:      "Accept invitation",
		Token:            token,
		Email:            link.Email,
		DisplayName:      displayName,
		HasNameField:     !link.HasPassword,
		HasPasswordField: !link.HasPassword,
	}
}

// NewInvitationResult returns the page that follows an accepted invitation.
func NewInvitationResult(link team.InvitationLink) Page {
	return Page{Title: "Welcome to " + link.LocationName, Message: formatSignInInstruction(link.Email)}
}

// RenderHTML returns the page's document.
func (page Page) RenderHTML() ([]byte, error) {
	var document bytes.Buffer
	if err := pageTemplate.Execute(&document, page); err != nil {
		return nil, fmt.Errorf("render account page: %w", err)
	}
	return document.Bytes(), nil
}

func formatSignInInstruction(email string) string {
	return "Open the Lotside app and sign in as " + email + "."
}
