package vpic

import (
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestBuildDescriptorOmitsManufacturerAndCheckDigit(t *testing.T) {
	require.Equal(t, "CM826|3A004352", buildDescriptor("1HGCM82633A004352"))
}

func TestMatchKeyMatchesPrefixOfDescriptor(t *testing.T) {
	for key, expected := range map[string]bool{
		"CM8":             true,
		"M8":              false,
		"**8*6":           true,
		"*****|*A":        true,
		"[A-D][KM]":       true,
		"[A-BD]":          false,
		"CM[1-A]":         true,
		"[Z-A]":           false,
		"[C-]":            true,
		"[C":              false,
		"[]":              false,
		"CM826|3A004352*": false,
	} {
		assert.Equal(t, expected, matchKey(key, "CM826|3A004352"), key)
	}
}

func FuzzMatchKeyAgreesWithRegexp(f *testing.F) {
	f.Add("*[A-DK]8", "CK826|3A004352")
	f.Add("[1-A]****|[3-", "9M826|3A004352")
	wellFormedKey := regexp.MustCompile(`^([0-9A-Z*|]|\[([0-9A-Z](-[0-9A-Z])?)+\])*$`)
	wellFormedDescriptor := regexp.MustCompile(`^[0-9A-Z|]*$`)
	f.Fuzz(func(t *testing.T, key, descriptor string) {
		actual := matchKey(key, descriptor)

		reference, err := regexp.Compile("^" + strings.NewReplacer("*", ".", "|", `\|`).Replace(key))
		if err == nil && wellFormedKey.MatchString(key) && wellFormedDescriptor.MatchString(descriptor) {
			require.Equal(t, reference.MatchString(descriptor), actual)
		}
	})
}
