package test

import (
	"bufio"
	"bytes"
	"encoding/binary"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

// buildProgressiveJPEG returns a gray image of 8 x 8 pixels, each of whose scans is a single end-of-block code.
func buildProgressiveJPEG(scanCount int) []byte {
	return slices.Concat(
		[]byte("\xFF\xD8\xFF\xDB\x00\x43\x00"), bytes.Repeat([]byte{1}, 64), // Quantization table
		[]byte("\xFF\xC2\x00\x0B\x08\x00\x08\x00\x08\x01\x01\x11\x00"), // Frame header
		[]byte("\xFF\xC4\x00\x14\x10\x01"), make([]byte, 16),           // Huffman table with one code
		bytes.Repeat([]byte("\xFF\xDA\x00\x08\x01\x01\x00\x01\x3F\x00\x7F"), scanCount),
		[]byte("\xFF\xD9"))
}

// startStalledUpload returns once the server is waiting for a body that never comes.
func startStalledUpload(user *harness.Client) net.Conn {
	connection, err := net.Dial("tcp", strings.TrimPrefix(user.Server.URL, "http://"))
	require.NoError(user.T, err)
	user.T.Cleanup(func() { _ = connection.Close() })
	_, err = fmt.Fprintf(connection, "POST /me/avatar HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: multipart/form-data; boundary=b\r\nContent-Length: 1000\r\nExpect: 100-continue\r\n\r\n", user.Token)
	require.NoError(user.T, err)
	statusLine, err := bufio.NewReader(connection).ReadString('\n')
	require.NoError(user.T, err)
	require.Contains(user.T, statusLine, "100 Continue")
	return connection
}

func TestAvatarOfExactly8MiBIsAccepted(t *testing.T) {
	t.Parallel()
	jpegImage := encodeImage(t, imaging.JPEG)

	postFormFile(shared.CreateUser(t), "avatar", slices.Concat(jpegImage, make([]byte, 8<<20-len(jpegImage)))).Expect(http.StatusOK)
}

// Decoding that many pixels takes too long for this suite; the fault run does it.
func TestHeaderOfExactly25MegapixelsPassesTheLimit(t *testing.T) {
	t.Parallel()
	headerOnly := setPNGSize(encodeImage(t, imaging.PNG), 5000, 5000)[:33]

	postFormFile(shared.CreateUser(t), "avatar", headerOnly).ExpectFieldError(api.ErrorCodeDamagedImage, "avatar")
}

func TestJPEGHasAtMost100Scans(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	postFormFile(user, "avatar", buildProgressiveJPEG(100)).Expect(http.StatusOK)
	postFormFile(user, "avatar", buildProgressiveJPEG(101)).ExpectError(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)
}

func TestWebPLargerThanItsCanvasIsRefused(t *testing.T) {
	t.Parallel()
	const largestSize = 1<<28 - 1 // 16,384 x 16,384
	stream := buildWebP()[20:]
	binary.LittleEndian.PutUint32(stream[1:], largestSize)

	postFormFile(shared.CreateUser(t), "avatar", buildExtendedWebP(1, 1, stream)).ExpectFieldError(api.ErrorCodeDamagedImage, "avatar")
}

func TestUserHasAtMostTwoUploadsInProgress(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	startStalledUpload(user)
	second := startStalledUpload(user)

	refusal := postFormFile(user, "avatar", buildWebP())

	refusal.ExpectError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.NotEmpty(t, refusal.Header.Get("Retry-After"))
	require.NoError(t, second.Close())
	harness.WaitUntil(t, "the slot is released", func() bool { return postFormFile(user, "avatar", buildWebP()).Status == http.StatusOK })
}

func TestReplicaHasAtMost32UploadsInProgress(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	for range 32 {
		startStalledUpload(server.CreateUser(t))
	}

	expectUnavailable(postFormFile(server.CreateUser(t), "avatar", buildWebP()))
}
