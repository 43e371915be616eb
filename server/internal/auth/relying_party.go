package auth

import (
	"cmp"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"errors"
	"fmt"
	"net/url"
	"strings"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"

	"lotside/internal/config"
)

// GetAppleAssociation returns the content of apple-app-site-association.
func (service *Service) GetAppleAssociation() map[string]any {
	return map[string]any{"webcredentials": map[string]any{"apps": append([]string{}, service.settings.IOSAppIDs...)}}
}

// GetAndroidAssociation returns the content of assetlinks.json.
func (service *Service) GetAndroidAssociation() []map[string]any {
	if len(service.androidFingerprints) == 0 {
		return []map[string]any{}
	}
	fingerprints := make([]string, len(service.androidFingerprints))
	for index, fingerprint := range service.androidFingerprints {
		fingerprints[index] = strings.ReplaceAll(fmt.Sprintf("% X", fingerprint), " ", ":")
	}
	return []map[string]any{{
		"relation": []string{"delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"},
		"target": map[string]any{
			"namespace":                "android_app",
			"package_name":             service.settings.AndroidPackage,
			"sha256_cert_fingerprints": fingerprints,
		},
	}}
}

// newRelyingParty returns nil for a server that is addressed by IP, which WebAuthn does not allow.
// The challenges table enforces expiry and single use.
func newRelyingParty(settings config.Config, androidFingerprints [][]byte) (*webauthn.WebAuthn, error) {
	publicURL, err := url.Parse(settings.PublicURL)
	if err != nil {
		return nil, fmt.Errorf("parse PUBLIC_URL: %w", err)
	}
	hasDomainName := protocol.ValidateRPID(publicURL.Hostname()) == nil
	if settings.PasskeyDomain == "" && !hasDomainName {
		return nil, nil
	}
	domain := strings.ToLower(cmp.Or(settings.PasskeyDomain, publicURL.Hostname()))
	androidOrigins := make([]string, len(androidFingerprints))
	for index, fingerprint := range androidFingerprints {
		androidOrigins[index] = "android:apk-key-hash:" + base64.RawURLEncoding.EncodeToString(fingerprint)
	}
	relyingParty, err := webauthn.New(&webauthn.Config{
		RPID:            domain,
		RPDisplayName:   productName,
		RPOrigins:       append([]string{"https://" + domain}, settings.PasskeyExtraOrigins...),
		RPOpaqueOrigins: androidOrigins,
		AuthenticatorSelection: protocol.AuthenticatorSelection{
			ResidentKey:        protocol.ResidentKeyRequirementRequired,
			RequireResidentKey: protocol.ResidentKeyRequired(),
			UserVerification:   protocol.VerificationRequired,
		},
		// Phones report extensions such as credProps without being asked.
		ExtensionsUnsolicitedOutputPolicy: protocol.UnsolicitedOutputPolicyIgnore,
	})
	if err != nil {
		return nil, fmt.Errorf("PASSKEY_DOMAIN or PASSKEY_EXTRA_ORIGINS is invalid: %w", err)
	}
	return relyingParty, nil
}

func parseAndroidFingerprints(settings config.Config) ([][]byte, error) {
	var fingerprints [][]byte
	for _, text := range settings.AndroidCertificateFingerprints {
		fingerprint, err := hex.DecodeString(strings.ReplaceAll(strings.TrimSpace(text), ":", ""))
		if err != nil || len(fingerprint) != sha256.Size {
			return nil, fmt.Errorf("ANDROID_CERTIFICATE_FINGERPRINTS has %q, which is not a SHA-256 fingerprint in hexadecimal", text)
		}
		fingerprints = append(fingerprints, fingerprint)
	}
	if len(fingerprints) > 0 && settings.AndroidPackage == "" {
		return nil, errors.New("ANDROID_PACKAGE must be set with ANDROID_CERTIFICATE_FINGERPRINTS")
	}
	return fingerprints, nil
}
