//go:build unix

package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"syscall"
	"time"

	"github.com/gorilla/websocket"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

const closeCodeUnauthorized = 4401

func (r faultRun) restartPostgres(ctx context.Context) error {
	return r.interruptPostgres(ctx, syscall.SIGINT)
}

// crashPostgres stops it without a checkpoint, so that it must recover from its write-ahead log.
func (r faultRun) crashPostgres(ctx context.Context) error {
	return r.interruptPostgres(ctx, syscall.SIGQUIT)
}

func (r faultRun) interruptPostgres(ctx context.Context, signal syscall.Signal) error {
	user := r.load.users[0][0].client
	return errors.Join(
		r.postgres.stop(signal),
		user.expectUnavailable(ctx, "the database", http.MethodGet, "/stats?period=week", nil),
		user.expectOnBothReplicas(ctx, http.StatusServiceUnavailable, http.MethodGet, "/readyz", nil),
		user.expectOnBothReplicas(ctx, http.StatusNoContent, http.MethodGet, "/healthz", nil),
		sleep(ctx, loadDuration),
		r.startPostgres(ctx))
}

// killRedis also signs a user out on one replica, whose socket on the other only the periodic check can then close.
func (r faultRun) killRedis(ctx context.Context) error {
	user, err := r.createAccount(ctx)
	if err != nil {
		return err
	}
	socket, err := user.withOtherReplica().openSocket(ctx, user)
	if err != nil {
		return err
	}
	defer socket.Close()

	_ = r.redis.stop(syscall.SIGKILL) // The error only repeats the signal.
	err = errors.Join(
		user.expectUnavailable(ctx, "the mail queue", http.MethodPost, "/auth/code", api.CodeRequest{Email: harness.NewEmail()}),
		user.expectStatus(ctx, http.StatusNoContent, http.MethodPost, "/auth/signout", nil, nil),
		r.load.waitForProgress(ctx),
		expectRevocation(socket),
		r.startRedis(ctx))
	if err != nil {
		return err
	}
	return waitUntil(ctx, "a user can sign in", func() error {
		_, err := r.createAccount(ctx)
		return err
	})
}

func expectRevocation(socket *websocket.Conn) error {
	err := socket.SetReadDeadline(time.Now().Add(waitTimeout))
	for err == nil {
		_, _, err = socket.ReadMessage()
	}
	if !websocket.IsCloseError(err, closeCodeUnauthorized) {
		return fmt.Errorf("expected close code %d after the sign-out: %w", closeCodeUnauthorized, err)
	}
	return nil
}

// stopInbox requires that a code requested during the outage arrives after it, and works.
func (r faultRun) stopInbox(ctx context.Context) error {
	email := harness.NewEmail()
	if err := errors.Join(r.inbox.Close(), r.requestCode(ctx, email), r.load.waitForProgress(ctx), r.startInbox(ctx)); err != nil {
		return err
	}
	_, err := r.verifyMailedCode(ctx, email)
	return err
}

// stopStorage requires that a failed upload keeps the previous avatar.
func (r faultRun) stopStorage(ctx context.Context) error {
	user := r.load.users[0][0].client
	form, err := buildAvatarForm(8, 0)
	if err != nil {
		return err
	}
	var profile api.User
	if err := user.expectStatus(ctx, http.StatusOK, http.MethodPost, "/me/avatar", form, &profile); err != nil {
		return err
	}
	r.storage.Close()
	return errors.Join(
		user.expectUnavailable(ctx, "the file storage", http.MethodPost, "/me/avatar", form),
		user.expectUnavailable(ctx, "the file storage", http.MethodGet, *profile.AvatarURL, nil),
		r.load.waitForProgress(ctx),
		r.startStorage(ctx),
		user.expectOnBothReplicas(ctx, http.StatusOK, http.MethodGet, *profile.AvatarURL, nil),
		user.expectOnBothReplicas(ctx, http.StatusOK, http.MethodPost, "/me/avatar", form))
}
