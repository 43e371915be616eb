// Package mail sends account email over SMTP.
package mail

import "lotside/internal/config"

// Sender delivers messages through the server at SMTP_URL.
type Sender struct{}

// NewSender returns a Sender. It does not connect.
func NewSender(_ config.Config) (*Sender, error) {
	return &Sender{}, nil
}
