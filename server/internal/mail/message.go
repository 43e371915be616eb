package mail

import (
	_ "embed"
	"errors"
	"fmt"
	"html/template"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

//go:embed message.gohtml
var htmlSource string

var htmlTemplate = template.Must(template.New("message").Parse(htmlSource))

// Message is an email that asks its reader to open one link. Every field is plain text.
type Message struct {
	To          string
	Subject     string
	Body        string
	ActionLabel string
	ActionURL   string
	Footnote    string
}

func encodeMessage(from string, message Message) (*gomail.Msg, error) {
	encoded := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	// A subject can include a store's name, and so a line break.
	encoded.Subject(strings.Join(strings.Fields(message.Subject), " "))
	encoded.SetBodyString(gomail.TypeTextPlain,
		fmt.Sprintf("%s\n\n%s:\n%s\n\n%s\n", message.Body, message.ActionLabel, message.ActionURL, message.Footnote))
	return encoded, errors.Join(
		encoded.From(from),
		encoded.To(message.To),
		encoded.AddAlternativeHTMLTemplate(htmlTemplate, message),
	)
}
