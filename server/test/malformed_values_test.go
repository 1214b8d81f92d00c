package test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"

	"pgregory.net/rapid"
)

// Texts that are tried in every string field, path segment and query parameter.
var malformedTexts = []string{
	"", " ", "\x00", "ab\x00cd", "\xff\xfe\xfd", "\xed\xa0\x80", "a\r\nBcc: b@example.com", "İı\u202e\ufeff", "😀😀😀",
	"'; --", "@name ? $1", "%", "%zz", "..", "Local", "Europe", "Europe/../UTC", strings.Repeat("a", 5000),
	"00000000-0000-0000-0000-000000000000", "urn:uuid:6ba7b810-9dad-11d1-80b4-00c04fd430c8", "6ba7b8109dad11d180b400c04fd430c8",
	"0000-01-01", "9999-12-31", "2027-02-30", "-1", "1e999",
}

var boundaryTimes = []string{
	"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "9999-12-31T23:59:59.999999999-23:59",
	"2027-01-13T05:00:00Z", "2027-01-13T05:00:00.0000001Z", "2027-01-13T05:00:00.9999999Z", "2027-01-13T05:00:01Z",
	"2027-01-13T23:59:60Z", "2027-01-13T05:00:00+99:99", "2027-01-13T05:00:00",
}

// listMalformedJSON returns JSON source texts, not all of them valid, to stand where a field's value belongs.
func listMalformedJSON() []string {
	values := []string{
		`null`, `true`, `[]`, `{}`, `[null]`, `[{}]`, `0`, `-0`, `-1`, `1.5`, `6e1`, `2147483648`, `9223372036854775808`, `1e999`,
		`NaN`, strings.Repeat("9", 5000), `"\ud800"`, `"ab\udc00"`, "\"ab\xff\"", "\"\x00\"",
		strings.Repeat("[", 9000) + strings.Repeat("]", 9000), strings.Repeat(`{"a":`, 20_000),
	}
	for _, text := range slices.Concat(malformedTexts, boundaryTimes) {
		values = append(values, encodeJSON(text))
	}
	return values
}

func encodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	return string(encoded)
}

// jsonField is a key and the source text of its value, so a list of them can hold what a map cannot.
type jsonField struct{ key, source string }

func listFields(body object) []jsonField {
	var fields []jsonField
	for _, key := range slices.Sorted(maps.Keys(body)) {
		fields = append(fields, jsonField{key, encodeJSON(body[key])})
	}
	return fields
}

func encodeFields(fields []jsonField) []byte {
	members := make([]string, len(fields))
	for index, field := range fields {
		members[index] = encodeJSON(field.key) + ":" + field.source
	}
	return []byte("{" + strings.Join(members, ",") + "}")
}

// drawMalformedBody changes, drops or repeats up to three fields of a valid body.
func drawMalformedBody(property *rapid.T, valid object) []byte {
	fields := listFields(valid)
	for range min(len(fields), rapid.IntRange(1, 3).Draw(property, "changeCount")) {
		index := rapid.IntRange(0, len(fields)-1).Draw(property, "fieldIndex")
		source := rapid.OneOf(rapid.SampledFrom(listMalformedJSON()), rapid.Map(rapid.String(), func(text string) string {
			return encodeJSON(text)
		})).Draw(property, "source")
		switch rapid.SampledFrom([]string{"replace", "drop", "repeat", "repeat in upper case"}).Draw(property, "change") {
		case "replace":
			fields[index].source = source
		case "drop":
			fields = slices.Delete(fields, index, index+1)
		case "repeat":
			fields = append(fields, jsonField{fields[index].key, source})
		default:
			fields = append(fields, jsonField{strings.ToUpper(fields[index].key), source})
		}
	}
	return encodeFields(fields)
}

// drawCorruptedBytes overwrites a few bytes of valid, and may truncate it.
func drawCorruptedBytes(property *rapid.T, valid []byte) []byte {
	corrupted := slices.Clone(valid)
	for range rapid.IntRange(1, 4).Draw(property, "corruptionCount") {
		corrupted[rapid.IntRange(0, len(valid)-1).Draw(property, "offset")] = rapid.Byte().Draw(property, "byte")
	}
	if rapid.Bool().Draw(property, "isTruncated") {
		return corrupted[:rapid.IntRange(0, len(valid)).Draw(property, "length")]
	}
	return corrupted
}
