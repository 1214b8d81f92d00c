package test

import (
	"bytes"
	"encoding/binary"
	"errors"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"os"
	"slices"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

const locationText = "Kadikoy"

var (
	red  = color.NRGBA{R: 255, A: 255}
	blue = color.NRGBA{B: 255, A: 255}
)

// encodeImage returns a 64 px square whose left half is red and whose right half is blue.
func encodeImage(t *testing.T, format imaging.Format) []byte {
	return encodePixels(t, imaging.Paste(imaging.New(64, 64, red), imaging.New(32, 64, blue), image.Pt(32, 0)), format)
}

func encodePixels(t *testing.T, pixels image.Image, format imaging.Format) []byte {
	var output bytes.Buffer
	require.NoError(t, imaging.Encode(&output, pixels, format))
	return output.Bytes()
}

// buildWebP returns a lossless red image of 1 x 1 pixels: each of its five prefix codes has a single symbol.
func buildWebP() []byte {
	// From the lowest bit: no transform, color cache or meta codes, then green, red, blue, alpha and distance.
	bits := uint64(0b0001)<<3 | (0b101|0xFF<<3)<<7 | 0b0001<<18 | (0b101|0xFF<<3)<<22 | 0b0001<<33
	stream := binary.LittleEndian.AppendUint64([]byte{0x2F, 0, 0, 0, 0}, bits)[:12]
	return slices.Concat([]byte("RIFF\x18\x00\x00\x00WEBPVP8L\x0C\x00\x00\x00"), stream)
}

// buildEXIF returns metadata with orientation 6 (rotate 90° clockwise) and a GPS directory that holds locationText.
func buildEXIF() []byte {
	return slices.Concat(
		[]byte("MM\x00\x2A\x00\x00\x00\x08\x00\x02"),
		[]byte("\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00"),                 // Orientation
		[]byte("\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26\x00\x00\x00\x00"), // GPSInfo at offset 38
		[]byte("\x00\x01\x00\x1C\x00\x07\x00\x00\x00"),                             // GPSAreaInformation
		[]byte{byte(len(locationText)), 0, 0, 0, 56, 0, 0, 0, 0},
		[]byte(locationText),
	)
}

func insertJPEGEXIF(jpegImage []byte) []byte {
	payload := append([]byte("Exif\x00\x00"), buildEXIF()...)
	header := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(jpegImage[:2], header, payload, jpegImage[2:])
}

// insertPNGEXIF adds an eXIf chunk after the header chunk.
func insertPNGEXIF(pngImage []byte) []byte {
	chunk := append([]byte("eXIf"), buildEXIF()...)
	return slices.Concat(pngImage[:33], binary.BigEndian.AppendUint32(nil, uint32(len(chunk)-4)),
		binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk)), pngImage[33:])
}

func buildRIFFChunk(name string, content []byte) []byte {
	return slices.Concat(binary.LittleEndian.AppendUint32([]byte(name), uint32(len(content))), content, make([]byte, len(content)%2))
}

// buildExtendedWebP returns a file whose canvas has the given size, with a lossless stream and the result of buildEXIF.
func buildExtendedWebP(width, height byte, stream []byte) []byte {
	const exifFlag = 1 << 3
	return buildRIFFChunk("RIFF", slices.Concat([]byte("WEBP"),
		buildRIFFChunk("VP8X", []byte{exifFlag, 0, 0, 0, width - 1, 0, 0, height - 1, 0, 0}),
		buildRIFFChunk("VP8L", stream),
		buildRIFFChunk("EXIF", buildEXIF())))
}

// buildTwoColorStream returns a lossless WebP stream of 2 x 2 pixels: magenta on the left and white on the right.
func buildTwoColorStream() []byte {
	// As in buildWebP, but the green code has the symbols 0 and 255, and the pixels follow as one bit each.
	bits := (uint64(0b0011)|0xFF<<4)<<3 | (0b101|0xFF<<3)<<15 | (0b101|0xFF<<3)<<26 | (0b101|0xFF<<3)<<37 | 0b0001<<48 | 0b1010<<52
	return binary.LittleEndian.AppendUint64(binary.LittleEndian.AppendUint32([]byte{0x2F}, 1|1<<14), bits)
}

// setPNGSize rewrites the dimensions in the header of a PNG file, and leaves its pixel data as it is.
func setPNGSize(pngImage []byte, width, height uint32) []byte {
	binary.BigEndian.PutUint32(pngImage[16:], width)
	binary.BigEndian.PutUint32(pngImage[20:], height)
	binary.BigEndian.PutUint32(pngImage[29:], crc32.ChecksumIEEE(pngImage[12:29]))
	return pngImage
}

func postFormFile(user *harness.Client, fieldName string, content []byte) harness.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(user.T, err)
	_, err = part.Write(content)
	require.NoError(user.T, errors.Join(err, form.Close()))
	return user.WithHeader("Content-Type", form.FormDataContentType()).Post("/me/avatar", body.Bytes())
}

// uploadAvatar returns the new avatar's URL.
func uploadAvatar(user *harness.Client, content []byte) string {
	user.T.Helper()
	return *harness.Decode[api.User](postFormFile(user, "avatar", content), http.StatusOK).AvatarURL
}

func downloadAvatar(t *testing.T, avatarURL string) image.Image {
	decoded, err := jpeg.Decode(bytes.NewReader(shared.NewClient(t).Get(avatarURL).Expect(http.StatusOK).Body))
	require.NoError(t, err)
	return decoded
}

func assertColor(t *testing.T, expected, actual color.Color) {
	t.Helper()
	toChannels := func(value color.Color) []uint32 {
		redChannel, greenChannel, blueChannel, _ := value.RGBA()
		return []uint32{redChannel >> 8, greenChannel >> 8, blueChannel >> 8}
	}
	assert.InDeltaSlice(t, toChannels(expected), toChannels(actual), 10)
}

func isObjectStored(user *harness.Client, avatarURL string) bool {
	_, err := os.Stat(user.Server.StorageDirectory + strings.TrimPrefix(avatarURL, "/avatars"))
	return err == nil
}

func waitUntilObjectIsDeleted(user *harness.Client, avatarURL string) {
	user.T.Helper()
	harness.WaitUntil(user.T, "the object is deleted", func() bool { return !isObjectStored(user, avatarURL) })
}
