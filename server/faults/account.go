//go:build unix

package main

import (
	"bytes"
	"context"
	"crypto/rand"
	"errors"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

// createAccount signs a new user in through the mail flow and saves a profile.
func (c *cluster) createAccount(ctx context.Context) (client, error) {
	email := harness.NewEmail()
	if err := c.requestCode(ctx, email); err != nil {
		return client{}, err
	}
	user, err := c.verifyMailedCode(ctx, email)
	if err != nil {
		return user, err
	}
	profile := harness.Object{"username": harness.NewUsername(), "displayName": "Fault Run", "timeZone": "UTC"}
	return user, user.expectStatus(ctx, http.StatusOK, http.MethodPut, "/me", profile, nil)
}

func (c *cluster) requestCode(ctx context.Context, email string) error {
	return c.newClient().expectStatus(ctx, http.StatusAccepted, http.MethodPost, "/auth/code", api.CodeRequest{Email: email}, nil)
}

// verifyMailedCode waits for the first mail to email and signs in with its code.
func (c *cluster) verifyMailedCode(ctx context.Context, email string) (client, error) {
	user := c.newClient()
	err := waitUntil(ctx, "the sign-in mail arrives", func() error {
		if len(c.inbox.ListMessages(email)) == 0 {
			return errors.New("the inbox is empty")
		}
		return nil
	})
	if err != nil {
		return user, err
	}
	var result api.SignInResult
	verification := api.CodeVerification{Email: email, Code: harness.FindCode(c.inbox.ListMessages(email)[0])}
	err = user.expectStatus(ctx, http.StatusOK, http.MethodPost, "/auth/verify", verification, &result)
	user.token = result.Token
	return user, err
}

// openSocket returns a socket on the client's replica, once an event from publisher has reached it.
// publisher must be a device of the same user.
func (c client) openSocket(ctx context.Context, publisher client) (*websocket.Conn, error) {
	deviceToken := rand.Text()
	if err := c.expectStatus(ctx, http.StatusNoContent, http.MethodPost, "/devices", api.DeviceRegistration{Token: deviceToken}, nil); err != nil {
		return nil, err
	}
	socket, response, err := new(websocket.Dialer).DialContext(ctx, "ws://"+c.getAddress()+"/events", nil)
	if err != nil {
		return nil, err
	}
	credentials := api.EventStreamCredentials{Token: c.token, DeviceToken: deviceToken}
	if err := errors.Join(response.Body.Close(), socket.WriteJSON(credentials)); err != nil {
		return nil, err
	}
	return socket, publisher.publishUntilReceived(ctx, socket)
}

// publishUntilReceived uploads sessions until socket receives an event. It repeats the upload, because an event that
// precedes the socket's authentication or a replica's resubscription is not replayed.
func (c client) publishUntilReceived(ctx context.Context, socket *websocket.Conn) error {
	results := make(chan error, 1)
	go func() { results <- socket.ReadJSON(&api.PushEvent{}) }()
	var readErr error
	err := waitUntil(ctx, "an event reaches the socket", func() error {
		select {
		case readErr = <-results:
			return nil
		default:
			session := buildSession(time.Now().Add(-time.Hour))
			return errors.Join(errors.New("no event"), c.expectStatus(ctx, http.StatusCreated, http.MethodPost, "/sessions", session, nil))
		}
	})
	return errors.Join(err, readErr)
}

// buildAvatarForm returns a PNG with 16 bits per channel, the most costly to decode, followed by paddingBytes zeros.
func buildAvatarForm(sideLength, paddingBytes int) (rawBody, error) {
	var content bytes.Buffer
	form := multipart.NewWriter(&content)
	part, err := form.CreateFormFile("avatar", "avatar.png")
	if err != nil {
		return rawBody{}, err
	}
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	encodingErr := encoder.Encode(part, image.NewNRGBA64(image.Rect(0, 0, sideLength, sideLength)))
	_, err = part.Write(make([]byte, paddingBytes))
	err = errors.Join(encodingErr, err, form.Close())
	return rawBody{contentType: form.FormDataContentType(), content: content.Bytes()}, err
}
