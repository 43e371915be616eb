package vocabulary

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
)

// The transmission styles.
const (
	Automatic = "Automatic"
	Manual    = "Manual"
	CVT       = "CVT"
)

// TransmissionStyles translates transmission types. A gearbox with no clutch pedal is an automatic.
var TransmissionStyles = NewSynonyms(map[string][]string{
	Automatic: {"A", "Auto", "Automated Manual Transmission", "Dual-Clutch Transmission", "Direct Drive"},
	Manual:    {"M"},
	CVT:       {"Continuously Variable Transmission", "Electronic Continuously Variable"},
})

// transmissionPattern captures an optional gear count, and the rest of the name.
var transmissionPattern = regexp.MustCompile(`(?is)^(?:(\d\d?)[- ]?(?:speed|spd) )?(.*)$`)

// TranslateTransmission returns a name such as "8 SPD AUTO" in the form of FormatTransmission. A
// name that says more keeps its words.
func TranslateTransmission(name string) string {
	match := transmissionPattern.FindStringSubmatch(name)
	style := TransmissionStyles.FindTerm(match[2])
	if style == "" {
		return RestoreCase(name)
	}
	gearCount, _ := strconv.Atoi(match[1])
	return FormatTransmission(style, gearCount)
}

// FormatTransmission returns a text such as "8-speed automatic". gearCount is 0 when unknown.
func FormatTransmission(style string, gearCount int) string {
	if style == "" || style == CVT || gearCount == 0 {
		return style
	}
	return fmt.Sprintf("%d-speed %s", gearCount, strings.ToLower(style))
}
