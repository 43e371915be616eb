package mail

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"lotside/internal/config"
	"lotside/internal/jobs"
	"lotside/internal/testutil/smtptest"
)

func newTestSender(t *testing.T) (*Sender, *smtptest.Server) {
	t.Helper()
	server := smtptest.NewServer(t)
	sender, err := NewSender(config.Config{SMTPURL: server.URL, MailFrom: "Lotside <lotside@example.com>"})
	require.NoError(t, err)
	return sender, server
}

func deliverMessage(t *testing.T, message Message) smtptest.Message {
	t.Helper()
	sender, server := newTestSender(t)
	message.To = "user@example.com"
	require.NoError(t, sender.SendMessage(t.Context(), message))
	return server.WaitForMessage(t)
}

func TestSendMessagePutsLinkInBothParts(t *testing.T) {
	actual := deliverMessage(t, Message{Subject: "Subject", ActionURL: "https://example.com/page?token=ABC"})

	require.Contains(t, actual.Text, "https://example.com/page?token=ABC")
	require.Contains(t, actual.HTML, `href="https://example.com/page?token=ABC"`)
}

func TestSendMessageEscapesMarkup(t *testing.T) {
	actual := deliverMessage(t, Message{Subject: "Subject", Body: "<b>A & B</b>"})

	require.Contains(t, actual.HTML, "&lt;b&gt;A &amp; B&lt;/b&gt;")
}

func TestSendMessageKeepsSubjectOnOneLine(t *testing.T) {
	actual := deliverMessage(t, Message{Subject: "Join\r\nBcc: other@example.com"})

	require.Equal(t, "Join Bcc: other@example.com", actual.Subject)
}

func TestSendMessageReportsUnknownRecipientAsPermanent(t *testing.T) {
	sender, server := newTestSender(t)
	server.RefuseNextRecipient(550)

	require.ErrorIs(t, sender.SendMessage(t.Context(), Message{To: "user@example.com"}), jobs.ErrPermanent)
}

func TestSendMessageReportsTemporaryRefusalAsRetryable(t *testing.T) {
	sender, server := newTestSender(t)
	server.RefuseNextRecipient(451)

	err := sender.SendMessage(t.Context(), Message{To: "user@example.com"})

	require.ErrorContains(t, err, "451")
	require.NotErrorIs(t, err, jobs.ErrPermanent)
}

func TestClientOptionsRequireTLSExceptOnLoopback(t *testing.T) {
	for _, testCase := range []struct{ smtpURL, expectedAddress, expectedPolicy string }{
		{"smtp://mail.example.com", "mail.example.com:587", "TLSMandatory"},
		{"smtp://user:password@mail.example.com:2525", "mail.example.com:2525", "TLSMandatory"},
		{"smtps://mail.example.com", "mail.example.com:465", "TLSMandatory"},
		{"smtp://localhost:25", "localhost:25", "NoTLS"},
	} {
		t.Run(testCase.smtpURL, func(t *testing.T) {
			server, err := url.Parse(testCase.smtpURL)
			require.NoError(t, err)

			client, err := gomail.NewClient(server.Hostname(), buildClientOptions(server)...)

			require.NoError(t, err)
			require.Equal(t, testCase.expectedAddress, client.ServerAddr())
			require.Equal(t, testCase.expectedPolicy, client.TLSPolicy())
		})
	}
}
