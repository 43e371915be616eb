package vocabulary

import (
	"fmt"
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
	Automatic: {"Auto", "Automated Manual Transmission", "Dual-Clutch Transmission", "Direct Drive"},
	Manual:    {},
	CVT:       {"Continuously Variable Transmission", "Electronic Continuously Variable"},
})

// FormatTransmission returns a text such as "8-speed automatic". gearCount is 0 when unknown.
func FormatTransmission(style string, gearCount int) string {
	if style == "" || style == CVT || gearCount == 0 {
		return style
	}
	return fmt.Sprintf("%d-speed %s", gearCount, strings.ToLower(style))
}
