package csvcell_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/csvcell"
)

var cellsByText = map[string]string{
	"":            "",
	"Clean title": "Clean title",
	"F-150":       "F-150",
	"'69 Camaro":  "'69 Camaro",
	"=1+1":        "'=1+1",
	"+1 555 0100": "'+1 555 0100",
	"- New tires": "'- New tires",
	"@SUM(A1:A2)": "'@SUM(A1:A2)",
	"＝1+1":        "'＝1+1",
	" \t=1+1":     "' \t=1+1",
	"'=1+1":       "''=1+1",
}

func TestEscapeFormula(t *testing.T) {
	for text, expected := range cellsByText {
		require.Equal(t, expected, csvcell.EscapeFormula(text))
	}
}

func TestUnescapeFormulaKeepsCellThatWasNotEscaped(t *testing.T) {
	require.Equal(t, "- New tires", csvcell.UnescapeFormula("- New tires"))
}

func FuzzUnescapeFormulaReversesEscapeFormula(f *testing.F) {
	for text := range cellsByText {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		require.Equal(t, text, csvcell.UnescapeFormula(csvcell.EscapeFormula(text)))
	})
}
