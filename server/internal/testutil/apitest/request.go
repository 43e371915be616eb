package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"lotside/internal/api"
)

// Request describes one call. Body is nil, a []byte that is sent as it is, an Upload, or a value
// that is encoded as JSON.
type Request struct {
	Method  string
	Path    string
	Token   string
	Headers map[string]string
	Body    any
}

// Upload is a multipart body with a part named "file".
type Upload struct {
	FileName string
	Content  []byte
	Fields   map[string]string
}

// Response is an answer that conforms to openapi.yaml. Body is nil for an event stream.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

var loadContract = sync.OnceValues(func() (routers.Router, error) {
	specification, err := api.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(specification)
})

// Call sends a request with no extra headers. An empty token sends none.
func (server *Server) Call(t testing.TB, method, path, token string, body any) Response {
	t.Helper()
	return server.Send(t, Request{Method: method, Path: path, Token: token, Body: body})
}

// Send sends request, and fails the test if the response breaks the contract.
func (server *Server) Send(t testing.TB, request Request) Response {
	t.Helper()
	body, contentType := encodeBody(t, request.Body)
	httpRequest, err := http.NewRequestWithContext(t.Context(), request.Method, server.URL+request.Path, bytes.NewReader(body))
	require.NoError(t, err)
	if request.Body != nil {
		httpRequest.Header.Set("Content-Type", contentType)
	}
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	for name, value := range request.Headers {
		httpRequest.Header.Set(name, value)
	}

	httpResponse, err := server.client.Do(httpRequest)
	require.NoError(t, err)
	defer func() { _ = httpResponse.Body.Close() }()
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header}
	if strings.HasPrefix(response.Header.Get("Content-Type"), "text/event-stream") {
		return response
	}
	response.Body, err = io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	validateResponse(t, httpRequest, response)
	return response
}

// Decode checks that response has expectedStatus, and returns its JSON body.
func Decode[Body any](t testing.TB, response Response, expectedStatus int) Body {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
	var body Body
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

func encodeBody(t testing.TB, body any) (encoded []byte, contentType string) {
	t.Helper()
	switch body := body.(type) {
	case nil:
		return nil, ""
	case []byte:
		return body, "application/json"
	case Upload:
		return EncodeUpload(t, body)
	default:
		encoded, err := json.Marshal(body)
		require.NoError(t, err)
		return encoded, "application/json"
	}
}

// EncodeUpload returns upload as a multipart body.
func EncodeUpload(t testing.TB, upload Upload) (encoded []byte, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	writer := multipart.NewWriter(&buffer)
	for name, value := range upload.Fields {
		require.NoError(t, writer.WriteField(name, value))
	}
	part, err := writer.CreateFormFile("file", upload.FileName)
	require.NoError(t, err)
	_, err = part.Write(upload.Content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.Bytes(), writer.FormDataContentType()
}

func validateResponse(t testing.TB, request *http.Request, response Response) {
	t.Helper()
	contract, err := loadContract()
	require.NoError(t, err)
	route, pathParameters, err := contract.FindRoute(request)
	if err != nil {
		require.GreaterOrEqual(t, response.Status, http.StatusBadRequest, "%s is not in openapi.yaml", request.URL.Path)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), input.SetBodyBytes(response.Body)))
}
