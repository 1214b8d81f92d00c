//go:build unix

package main

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"salkim/server/dev/harness"
)

const appTimeout = 15 * time.Second

var httpClient = &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 32}}

var errNoResponse = errors.New("no response")

// client is one device, which talks to the replica at replicaIndex.
type client struct {
	cluster      *cluster
	replicaIndex int
	token        string
	timeout      time.Duration
}

// rawBody is a request body that is not JSON.
type rawBody struct {
	contentType string
	content     []byte
}

func (c *cluster) newClient() client {
	return client{cluster: c, timeout: appTimeout}
}

func (c client) withOtherReplica() client {
	c.replicaIndex = 1 - c.replicaIndex
	return c
}

func (c client) getAddress() string {
	return formatAddress(c.cluster.ports[replicaNames[c.replicaIndex]])
}

// send returns errNoResponse for a network failure, and another error for a response that breaks the OpenAPI document.
func (c client) send(ctx context.Context, method, path string, body any) (response harness.Response, err error) {
	payload, isRaw := body.(rawBody)
	if !isRaw && body != nil {
		payload.contentType = "application/json"
		if payload.content, err = json.Marshal(body); err != nil {
			return response, err
		}
	}
	ctx, cancel := context.WithTimeout(ctx, c.timeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, method, "http://"+c.getAddress()+path, bytes.NewReader(payload.content))
	if err != nil {
		return response, err
	}
	request.Header.Set("Content-Type", payload.contentType)
	request.Header.Set("Authorization", "Bearer "+c.token)
	received, err := httpClient.Do(request)
	if err != nil {
		return response, errors.Join(errNoResponse, err)
	}
	defer received.Body.Close()
	response.Status, response.Header = received.StatusCode, received.Header
	if response.Body, err = io.ReadAll(received.Body); err != nil {
		return response, errors.Join(errNoResponse, err)
	}
	return response, harness.ValidateResponse(request, response)
}

// expectStatus decodes the response into result, unless that is nil.
func (c client) expectStatus(ctx context.Context, status int, method, path string, body, result any) error {
	response, err := c.send(ctx, method, path, body)
	switch {
	case err != nil:
		return fmt.Errorf("%s %s: %w", method, path, err)
	case response.Status != status:
		return fmt.Errorf("%s %s: expected status %d, got %d %.200s", method, path, status, response.Status, response.Body)
	case result == nil:
		return nil
	}
	return json.Unmarshal(response.Body, result)
}

func (c client) expectOnBothReplicas(ctx context.Context, status int, method, path string, body any) error {
	return errors.Join(
		c.expectStatus(ctx, status, method, path, body, nil),
		c.withOtherReplica().expectStatus(ctx, status, method, path, body, nil))
}

// expectUnavailable requires a 503 whose message names the dependency.
func (c client) expectUnavailable(ctx context.Context, dependency, method, path string, body any) error {
	var content json.RawMessage
	if err := c.expectStatus(ctx, http.StatusServiceUnavailable, method, path, body, &content); err != nil {
		return err
	}
	if !bytes.Contains(content, []byte(dependency+" is temporarily unavailable")) {
		return fmt.Errorf("%s %s: expected an error that names %s, got %s", method, path, dependency, content)
	}
	return nil
}
