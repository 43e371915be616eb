package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestPrintTableReplacesControlCharacters(t *testing.T) {
	var output strings.Builder

	require.NoError(t, printTable(&output, [][]string{{"first\nsecond\x1b[2J", "third\tfourth"}}))

	require.Equal(t, "first second [2J  third fourth\n", output.String())
}
