package calendar

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestGetLocalDateUsesTimeZone(t *testing.T) {
	actual, err := GetLocalDate(time.Date(2027, 4, 1, 4, 59, 0, 0, time.UTC), "America/Chicago")

	require.NoError(t, err)
	require.Equal(t, Date("2027-03-31"), actual)
}

func TestIsValidAcceptsOnlyExistingISODates(t *testing.T) {
	for date, expected := range map[Date]bool{
		"2028-02-29": true, "2027-02-29": false, "2027-3-1": false, "03/01/2027": false, "0000-01-01": false,
	} {
		t.Run(string(date), func(t *testing.T) {
			require.Equal(t, expected, date.IsValid())
		})
	}
}
