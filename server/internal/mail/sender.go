// Package mail sends account email over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"

	gomail "github.com/wneessen/go-mail"

	"lotside/internal/config"
	"lotside/internal/jobs"
)

// MaxRetryCount makes a mail job outlast an SMTP outage of about six hours.
const MaxRetryCount = 45

// minPermanentReplyCode is the first SMTP reply code that means "do not try again".
const minPermanentReplyCode = 500

// Sender delivers messages through the server at SMTP_URL.
type Sender struct {
	from    string
	host    string
	options []gomail.Option
}

// NewSender returns a Sender. It does not connect.
func NewSender(settings config.Config) (*Sender, error) {
	server, err := url.Parse(settings.SMTPURL)
	if err != nil {
		// The parser's error quotes the URL, which can hold a password.
		return nil, errors.New("SMTP_URL is not a URL")
	}
	sender := &Sender{from: settings.MailFrom, host: server.Hostname(), options: buildClientOptions(server)}
	if _, err := gomail.NewClient(sender.host, sender.options...); err != nil {
		return nil, fmt.Errorf("SMTP_URL is invalid: %w", err)
	}
	return sender, nil
}

// SendMessage delivers message on a connection of its own. If the server refuses the recipient
// for good, the error is a jobs.ErrPermanent.
func (sender *Sender) SendMessage(ctx context.Context, message Message) error {
	encoded, err := encodeMessage(sender.from, message)
	if err != nil {
		return fmt.Errorf("%w: encode mail: %w", jobs.ErrPermanent, err)
	}
	client, err := gomail.NewClient(sender.host, sender.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	err = client.DialAndSendWithContext(ctx, encoded)
	if isRecipientRefused(err) {
		return fmt.Errorf("%w: send mail: %w", jobs.ErrPermanent, err)
	}
	if err != nil {
		return fmt.Errorf("send mail through SMTP_URL: %w", err)
	}
	return nil
}

func isRecipientRefused(err error) bool {
	sendError, ok := errors.AsType[*gomail.SendError](err)
	return ok && sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentReplyCode
}

// buildClientOptions requires TLS of every server but one on loopback.
func buildClientOptions(server *url.URL) []gomail.Option {
	options := []gomail.Option{gomail.WithPort(gomail.DefaultPortTLS)}
	authentication := gomail.SMTPAuthAutoDiscover
	if server.Scheme == "smtps" {
		options = append(options, gomail.WithSSL(), gomail.WithPort(gomail.DefaultPortSSL))
	} else if server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback() {
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Discovery never selects PLAIN on an unencrypted connection.
		authentication = gomail.SMTPAuthPlain
	}
	if port, err := strconv.Atoi(server.Port()); err == nil {
		options = append(options, gomail.WithPort(port))
	}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(authentication), gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	return options
}
