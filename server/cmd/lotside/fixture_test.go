package main

import (
	"bytes"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/application"
	"lotside/internal/config"
	"lotside/internal/testutil"
)

// newApplication points the environment at a new database, and returns services with which a test
// inspects the effect of a command.
func newApplication(t *testing.T) *application.Application {
	t.Helper()
	environment := testutil.NewEnvironment(t)
	for name, value := range environment {
		t.Setenv(name, value)
	}
	settings, err := config.Load(environment)
	require.NoError(t, err)
	app, err := application.New(testutil.OpenResources(t, settings))
	require.NoError(t, err)
	return app
}

// tryCommand runs `lotside` with args and with input as its standard input.
func tryCommand(t *testing.T, input string, args ...string) (output string, err error) {
	var buffer bytes.Buffer
	root := newRootCommand()
	root.SetArgs(args)
	root.SetIn(strings.NewReader(input))
	root.SetOut(&buffer)
	err = root.ExecuteContext(t.Context())
	return strings.TrimSpace(buffer.String()), err
}

func runCommand(t *testing.T, args ...string) (output string) {
	t.Helper()
	output, err := tryCommand(t, "", args...)
	require.NoError(t, err)
	return output
}
