package main

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestLocationListShowsCreatedLocation(t *testing.T) {
	newApplication(t)

	locationID := runCommand(t, "location", "create", "--name=Example Motors", "--city=Austin", "--timezone=US/Central")

	require.Contains(t, runCommand(t, "location", "list"), locationID+"  Example Motors  Austin  America/Chicago")
}

func TestLocationCreateExplainsUnknownTimezone(t *testing.T) {
	newApplication(t)

	_, err := tryCommand(t, "", "location", "create", "--name=Example Motors", "--city=Austin", "--timezone=CST")

	require.ErrorContains(t, err, "Use a time zone name such as America/Chicago.")
}
