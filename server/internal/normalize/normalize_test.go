package normalize

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestEmailIsTrimmedAndLowerCased(t *testing.T) {
	for input, expected := range map[string]string{
		"INFO@example.com": "info@example.com", "\u00A0o'neil+focus@Mail.Example.co.uk\n": "o'neil+focus@mail.example.co.uk",
	} {
		email, ok := Email(input)
		assert.True(t, ok, input)
		assert.Equal(t, expected, email)
	}
}

func TestMalformedEmailIsInvalid(t *testing.T) {
	for _, input := range []string{
		"", "ada", "ada@", "ada@example", "ada@example..com", "a b@example.com", "İNFO@example.com", "a@example.com,b@example.com",
		"Ada <ada@example.com>", `"ada"@example.com`, strings.Repeat("a", 65) + "@example.com",
	} {
		_, ok := Email(input)
		assert.False(t, ok, input)
	}
}

func TestUsernameHasThreeToTwentyASCIICharacters(t *testing.T) {
	for input, expected := range map[string]bool{
		"abc": true, "@A_1": true, strings.Repeat("a", 20): true,
		"ab": false, strings.Repeat("a", 21): false, "a b": false, "@@abc": false, "ılker": false, "İlker": false, "\u212Aerem": false,
	} {
		_, ok := Username(input)
		assert.Equal(t, expected, ok, input)
	}
}

func TestInvisibleCharactersAreDroppedFromACopiedEmail(t *testing.T) {
	email, _ := Email("\u200Eada@example.com\u200B")

	assert.Equal(t, "ada@example.com", email)
}

func TestNameOfInvisibleCharactersIsInvalid(t *testing.T) {
	_, ok := Name("\u200B \u200B", 2, 30)

	assert.False(t, ok)
}

func TestNameIsCountedInCodePointsAfterComposition(t *testing.T) {
	name, ok := Name("\uFEFF s\u0327🍅 ", 2, 2)

	assert.True(t, ok)
	assert.Equal(t, "ş🍅", name)
}
