package appupdate

import (
	"bytes"
	"crypto"
	"crypto/rsa"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"mime/multipart"
	"net/textproto"

	"github.com/google/uuid"
)

// timestampLayout has exactly three fraction digits, which the clients' parsers need.
const timestampLayout = "2006-01-02T15:04:05.000Z"

type manifest struct {
	ID             uuid.UUID     `json:"id"`
	CreatedAt      string        `json:"createdAt"`
	RuntimeVersion string        `json:"runtimeVersion"`
	LaunchAsset    asset         `json:"launchAsset"`
	Assets         []asset       `json:"assets"`
	Metadata       struct{}      `json:"metadata"`
	Extra          manifestExtra `json:"extra"`
}

type manifestExtra struct {
	// ExpoClient becomes Constants.expoConfig in the app.
	ExpoClient json.RawMessage `json:"expoClient"`
}

type asset struct {
	Key           string `json:"key"`
	Hash          string `json:"hash"`
	ContentType   string `json:"contentType"`
	FileExtension string `json:"fileExtension"`
	URL           string `json:"url"`
}

type directive struct {
	Type       string            `json:"type"`
	Parameters map[string]string `json:"parameters"`
}

func (update *AppUpdate) signManifest(content manifest, key *rsa.PrivateKey) error {
	content.ID = update.ID
	content.CreatedAt = update.CreatedAt.Format(timestampLayout)
	return update.signPart(manifestPartName, content, key)
}

func (update *AppUpdate) signRollbackDirective(key *rsa.PrivateKey) error {
	return update.signPart(directivePartName, directive{
		Type:       "rollBackToEmbedded",
		Parameters: map[string]string{"commitTime": update.CreatedAt.Format(timestampLayout)},
	}, key)
}

func (update *AppUpdate) signPart(partName string, content any, key *rsa.PrivateKey) error {
	body, err := json.Marshal(content)
	if err != nil {
		return fmt.Errorf("encode %s: %w", partName, err)
	}
	digest := sha256.Sum256(body)
	signature, err := rsa.SignPKCS1v15(nil, key, crypto.SHA256, digest[:])
	if err != nil {
		return fmt.Errorf("sign %s: %w", partName, err)
	}
	update.PartName = partName
	update.Body = body
	update.Signature = base64.StdEncoding.EncodeToString(signature)
	return nil
}

// EncodeResponse returns the multipart/mixed body that carries update to a client.
func (update *AppUpdate) EncodeResponse() (contentType string, body []byte, err error) {
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	part, err := writer.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {fmt.Sprintf("form-data; name=%q", update.PartName)},
		"Content-Type":        {"application/json; charset=utf-8"},
		"expo-signature":      {fmt.Sprintf(`sig=%q, keyid="main", alg="rsa-v1_5-sha256"`, update.Signature)},
	})
	if err != nil {
		return "", nil, fmt.Errorf("encode update %s: %w", update.ID, err)
	}
	_, writeErr := part.Write(update.Body)
	err = errors.Join(writeErr, writer.Close())
	return "multipart/mixed; boundary=" + writer.Boundary(), buffer.Bytes(), err
}
