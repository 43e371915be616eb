package importer

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"lotside/internal/apperror"
	"lotside/internal/outbound"
	"lotside/internal/photo"
)

const (
	// downloadTimeout lets 60 photos time out within the 30 minutes that asynq gives a job.
	downloadTimeout  = 20 * time.Second
	maxRedirectCount = 5
)

var (
	errPhotoTooLarge    = apperror.TooLarge("The photo is larger than 15 MB.")
	errTooManyRedirects = apperror.Invalid("The photo link redirects too many times.", nil)
)

type statusError struct {
	statusCode int
}

func (err statusError) Error() string {
	return fmt.Sprintf("response has status %d", err.statusCode)
}

func (err statusError) isTransient() bool {
	return err.statusCode >= http.StatusInternalServerError || err.statusCode == http.StatusTooManyRequests
}

// fetchFile follows redirects itself, so that client checks each destination.
func fetchFile(ctx context.Context, client *outbound.Client, url string) ([]byte, error) {
	for range maxRedirectCount + 1 {
		content, redirectURL, err := requestFile(ctx, client, url)
		if redirectURL == "" {
			return content, err
		}
		url = redirectURL
	}
	return nil, errTooManyRedirects
}

func requestFile(ctx context.Context, client *outbound.Client, url string) (content []byte, redirectURL string, err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, url, nil)
	if err != nil {
		return nil, "", fmt.Errorf("%w: %w", outbound.ErrInvalidURL, err)
	}
	// Image CDNs choose the format by this header.
	request.Header.Set("Accept", "image/jpeg, image/png, image/webp")
	response, err := client.Do(request)
	if err != nil {
		return nil, "", err
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode != http.StatusOK {
		if location, err := response.Location(); err == nil {
			return nil, location.String(), nil
		}
		return nil, "", statusError{response.StatusCode}
	}
	content, err = io.ReadAll(io.LimitReader(response.Body, photo.MaxFileBytes+1))
	if len(content) > photo.MaxFileBytes {
		return nil, "", errPhotoTooLarge
	}
	return content, "", err
}
