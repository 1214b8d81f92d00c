// Package normalize converts text as people type it to its stored form.
// Each function also reports whether the result is valid.
package normalize

import (
	"net/mail"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/runes"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

const maxEmailLength = 254

var (
	usernamePattern = regexp.MustCompile(`^[a-z0-9_]{3,20}$`)
	// Printable ASCII, then a domain of at least two labels.
	emailPattern = regexp.MustCompile(`^[!-~]{1,64}@([a-z0-9-]+\.)+[a-z0-9-]+$`)
)

// Email trims and lower-cases an address.
func Email(input string) (string, bool) {
	email := lowerASCII(getVisibleText(input))
	if len(email) > maxEmailLength || !emailPattern.MatchString(email) {
		return "", false
	}
	parsed, err := mail.ParseAddress(email)
	return email, err == nil && parsed.Address == email
}

// Username trims and lower-cases a username and drops a leading @.
func Username(input string) (string, bool) {
	username := lowerASCII(strings.TrimPrefix(getVisibleText(input), "@"))
	return username, usernamePattern.MatchString(username)
}

// Name trims a display or preset name and converts it to NFC. The lengths are in code points.
func Name(input string, minLength, maxLength int) (string, bool) {
	name := norm.NFC.String(trim(input))
	length := utf8.RuneCountInString(name)
	isReadable := getVisibleText(name) != "" && !strings.ContainsFunc(name, unicode.IsControl)
	return name, isReadable && length >= minLength && length <= maxLength
}

// Code removes all white space from a sign-in code.
func Code(input string) string {
	return strings.Join(strings.FieldsFunc(input, isSpace), "")
}

// getVisibleText drops zero-width spaces and direction marks, which copied text can carry, and trims the rest.
func getVisibleText(input string) string {
	visible, _, _ := transform.String(runes.Remove(runes.In(unicode.Cf)), input)
	return trim(visible)
}

func trim(input string) string {
	return strings.TrimFunc(input, isSpace)
}

// isSpace includes U+FEFF, as JavaScript's String.prototype.trim does in the app.
func isSpace(character rune) bool {
	return unicode.IsSpace(character) || character == '\uFEFF'
}

// lowerASCII differs from strings.ToLower, which would turn İ (U+0130) and K (U+212A) into ASCII letters.
func lowerASCII(input string) string {
	return strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII {
			return character
		}
		return unicode.ToLower(character)
	}, input)
}
