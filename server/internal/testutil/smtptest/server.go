// Package smtptest runs an SMTP server on loopback that keeps the messages it receives.
package smtptest

import (
	"io"
	"net"
	"regexp"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"lotside/internal/config"
	"lotside/internal/testutil"
)

var linkTokenPattern = regexp.MustCompile(`\?token=(\w+)`)

// Message is a received email, with its parts decoded.
type Message struct {
	Recipients []string
	Subject    string
	Text       string
	HTML       string
}

// Server is a running SMTP server. URL is the value for SMTP_URL.
type Server struct {
	URL           string
	messages      chan Message
	nextReplyCode atomic.Int32
}

// NewServer starts a server that stops when the test ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{URL: "smtp://" + listener.Addr().String(), messages: make(chan Message, 100)}
	backend := smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &session{server: server}, nil })
	go func() { _ = smtp.NewServer(backend).Serve(listener) }()
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	return server
}

// NewConfig returns the settings of testutil.NewConfig, with mail going to server.
func (server *Server) NewConfig(t testing.TB) config.Config {
	t.Helper()
	settings := testutil.NewConfig(t)
	settings.SMTPURL = server.URL
	return settings
}

// RefuseNextRecipient answers the next RCPT command with replyCode.
func (server *Server) RefuseNextRecipient(replyCode int32) {
	server.nextReplyCode.Store(replyCode)
}

// WaitForMessage removes the oldest message and returns it.
func (server *Server) WaitForMessage(t testing.TB) Message {
	t.Helper()
	select {
	case message := <-server.messages:
		return message
	case <-time.After(testutil.Timeout):
		require.FailNow(t, "no message arrived before the timeout")
		return Message{}
	}
}

// WaitForLinkToken removes the oldest message and returns the token in its link.
func (server *Server) WaitForLinkToken(t testing.TB) string {
	t.Helper()
	match := linkTokenPattern.FindStringSubmatch(server.WaitForMessage(t).Text)
	require.NotNil(t, match, "message has no link with a token")
	return match[1]
}

// CountMessages returns the number of messages that have not been removed.
func (server *Server) CountMessages() int {
	return len(server.messages)
}

// session implements smtp.Session.
type session struct {
	server     *Server
	recipients []string
}

func (current *session) Mail(string, *smtp.MailOptions) error { return nil }
func (current *session) Logout() error                        { return nil }
func (current *session) Reset()                               { current.recipients = nil }

func (current *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if replyCode := current.server.nextReplyCode.Swap(0); replyCode != 0 {
		return &smtp.SMTPError{Code: int(replyCode), Message: "recipient refused"}
	}
	current.recipients = append(current.recipients, recipient)
	return nil
}

func (current *session) Data(content io.Reader) error {
	parsed, err := gomail.EMLToMsgFromReader(content)
	if err != nil {
		return err
	}
	partsByType := map[gomail.ContentType][]byte{}
	for _, part := range parsed.GetParts() {
		if partsByType[part.GetContentType()], err = part.GetContent(); err != nil {
			return err
		}
	}
	current.server.messages <- Message{
		Recipients: current.recipients,
		Subject:    parsed.GetGenHeader(gomail.HeaderSubject)[0],
		Text:       string(partsByType[gomail.TypeTextPlain]),
		HTML:       string(partsByType[gomail.TypeTextHTML]),
	}
	return nil
}
