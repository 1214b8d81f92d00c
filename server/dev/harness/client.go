package harness

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

// Object is a JSON object, for bodies that the generated types cannot express or that omit fields.
type Object = map[string]any

// Client sends requests as one user, or anonymously while Token is empty.
type Client struct {
	T        testing.TB
	Server   *Server
	Token    string
	ID       uuid.UUID
	Email    string
	Username string
	header   http.Header
}

// NewClient returns a client with no token.
func (s *Server) NewClient(t testing.TB) *Client {
	return &Client{T: t, Server: s, header: http.Header{}}
}

// WithHeader returns a copy of the client that also sends the header.
func (c Client) WithHeader(name, value string) *Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return &c
}

// WithServer returns a copy of the client that talks to another replica.
func (c Client) WithServer(server *Server) *Client {
	c.Server = server
	return &c
}

// Get sends a GET request.
func (c *Client) Get(path string) Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response { return c.Send(http.MethodPut, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or unchanged when it is a []byte, and checks the response against the OpenAPI document.
// It reports a failure without stopping the test, so any goroutine may call it.
func (c *Client) Send(method, path string, body any) Response {
	c.T.Helper()
	response, err := c.exchange(method, path, body)
	assert.NoError(c.T, err, "%s %s", method, path)
	return response
}

func (c *Client) exchange(method, path string, body any) (response Response, err error) {
	response.t = c.T
	payload, isRaw := body.([]byte)
	if !isRaw && body != nil {
		if payload, err = json.Marshal(body); err != nil {
			return response, err
		}
	}
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.Server.URL+path, bytes.NewReader(payload))
	if err != nil {
		return response, err
	}
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	maps.Copy(request.Header, c.header)

	received, err := c.Server.httpClient.Do(request)
	if err != nil {
		return response, err
	}
	defer received.Body.Close()
	response.Status, response.Header = received.StatusCode, received.Header
	if response.Body, err = io.ReadAll(received.Body); err != nil {
		return response, err
	}
	return response, ValidateResponse(request, response)
}
