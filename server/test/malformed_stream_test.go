package test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"salkim/server/dev/harness"
)

func TestCorruptedImagesCauseNoServerError(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	images := [][]byte{
		insertJPEGEXIF(encodeImage(t, imaging.JPEG)), buildProgressiveJPEG(3), insertPNGEXIF(encodeImage(t, imaging.PNG)),
		buildExtendedWebP(2, 2, buildTwoColorStream()),
	}
	rapid.Check(t, func(property *rapid.T) {
		content := drawCorruptedBytes(property, rapid.SampledFrom(images).Draw(property, "image"))

		requireNoServerError(property, postFormFile(user, "avatar", content), content)
	})
}

func TestCorruptedFormsAreRefused(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t).WithHeader("Content-Type", "multipart/form-data; boundary=b")
	valid := []byte("--b\r\nContent-Disposition: form-data; name=\"avatar\"\r\n\r\nnot an image\r\n--b--\r\n")
	refusals := []int{http.StatusBadRequest, http.StatusUnsupportedMediaType, http.StatusUnprocessableEntity}
	rapid.Check(t, func(property *rapid.T) {
		require.Contains(property, refusals, user.Post("/me/avatar", drawCorruptedBytes(property, valid)).Status)
	})
}

func TestFormWithManyPartsOrHeadersIsRefused(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t).WithHeader("Content-Type", "multipart/form-data; boundary=b")

	user.Post("/me/avatar", []byte(strings.Repeat("--b\r\n\r\n\r\n", 20_000)+"--b--\r\n")).Expect(http.StatusUnprocessableEntity)
	user.Post("/me/avatar", []byte("--b\r\n"+strings.Repeat("a: b\r\n", 20_000)+"\r\n")).Expect(http.StatusBadRequest)
}

func TestMalformedCredentialsCloseTheSocket(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	rapid.Check(t, func(property *rapid.T) {
		message := drawMalformedBody(property, object{"token": user.Token, "deviceToken": "unregistered"})
		socket := user.DialSocket()
		messageType := rapid.SampledFrom([]int{websocket.TextMessage, websocket.BinaryMessage}).Draw(property, "messageType")

		// Truncating keeps the message in one frame under the size limit, which has a close code of its own.
		require.NoError(property, socket.WriteMessage(messageType, message[:min(len(message), 4000)]))

		socket.ExpectClose(closeCodeUnauthorized)
	})
}

func TestCredentialsMessageIsLimitedTo4KiB(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	credentials := encodeJSON(object{"token": user.Token, "deviceToken": user.OpenSocket().DeviceToken})
	sendPadded := func(byteCount int) *harness.Socket {
		socket := user.DialSocket()
		require.NoError(t, socket.WriteMessage(websocket.TextMessage, fmt.Appendf(nil, "%*s", byteCount, credentials)))
		return socket
	}

	sendPadded(4096)
	harness.WaitUntil(t, "the socket is authenticated", func() bool { return shared.Hub.CountSockets(user.ID) == 2 })

	sendPadded(4097).ExpectClose(websocket.CloseMessageTooBig)
}

func TestInvalidFramesReleaseTheSocket(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	rapid.Check(t, func(property *rapid.T) {
		socket := user.OpenSocket()
		// A client's frame must set the highest bit of its second byte, the mask bit.
		header := []byte{rapid.Byte().Draw(property, "opcode"), rapid.ByteMax(0x7F).Draw(property, "length")}

		_, err := socket.NetConn().Write(slices.Concat(header, rapid.SliceOf(rapid.Byte()).Draw(property, "payload")))

		require.NoError(property, err)
		harness.WaitUntil(t, "the socket is released", func() bool { return shared.Hub.CountSockets(user.ID) == 0 })
	})
}
