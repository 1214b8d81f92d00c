//go:build unix

package main

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
)

const (
	userCount = 8
	// With requestInterval, runTimeout bounds each device to 3,600 requests, whose sessions all end in the past.
	historyLength   = 60 * 24 * time.Hour
	requestInterval = 100 * time.Millisecond
	sessionLength   = 10 * time.Minute
	sessionSpacing  = 20 * time.Minute
	// The sessions of a user's two devices overlap by half.
	deviceOffset   = sessionLength / 2
	deletionPeriod = 10
)

// load is the upload traffic of every device.
type load struct {
	users      [][2]*device
	historyEnd time.Time
	isStopping atomic.Bool
	cancel     context.CancelFunc
	goroutines sync.WaitGroup
	outcomes   outcomeCounter
}

// device writes as the app's outbox does: it retries until a write is acknowledged, and never sends it again.
type device struct {
	client
	kept, deleted []api.SessionUpload
	writeCount    atomic.Int64
}

func startLoad(ctx context.Context, deployment *cluster) (*load, error) {
	traffic := &load{historyEnd: time.Now().UTC().Truncate(time.Hour)}
	for range userCount {
		user, err := deployment.createAccount(ctx)
		if err != nil {
			return nil, err
		}
		traffic.users = append(traffic.users, [2]*device{{client: user}, {client: user.withOtherReplica()}})
	}
	ctx, traffic.cancel = context.WithCancel(ctx)
	for _, devices := range traffic.users {
		for index, current := range devices {
			firstStart := traffic.historyEnd.Add(-historyLength + time.Duration(index)*deviceOffset)
			traffic.goroutines.Go(func() { traffic.runDevice(ctx, current, firstStart) })
		}
	}
	return traffic, nil
}

// stop lets each device finish its current write, for up to waitTimeout.
func (l *load) stop() {
	l.isStopping.Store(true)
	defer time.AfterFunc(waitTimeout, l.cancel).Stop()
	l.goroutines.Wait()
}

func (l *load) runDevice(ctx context.Context, current *device, firstStart time.Time) {
	for index := 0; !l.isStopping.Load(); index++ {
		session := buildSession(firstStart.Add(time.Duration(index) * sessionSpacing))
		if !l.writeUntilAcknowledged(ctx, current, http.MethodPost, "/sessions", session) {
			return
		}
		if index%deletionPeriod != 0 {
			current.kept = append(current.kept, session)
		} else if l.writeUntilAcknowledged(ctx, current, http.MethodDelete, "/sessions/"+session.ID.String(), nil) {
			current.deleted = append(current.deleted, session)
		}
	}
}

// writeUntilAcknowledged alternates between the replicas, as a load balancer would. It returns false once ctx is done.
func (l *load) writeUntilAcknowledged(ctx context.Context, current *device, method, path string, body any) bool {
	target := current.client
	if current.writeCount.Load()%2 == 1 {
		target = target.withOtherReplica()
	}
	for ; sleep(ctx, requestInterval) == nil; target = target.withOtherReplica() {
		response, err := target.send(ctx, method, path, body)
		l.outcomes.recordOutcome(response.Status, err)
		if err == nil && response.Status < http.StatusMultipleChoices {
			current.writeCount.Add(1)
			return true
		}
	}
	return false
}

// waitForProgress runs the load for loadDuration, and until every device has had a write acknowledged.
func (l *load) waitForProgress(ctx context.Context) error {
	initialCounts := map[*device]int64{}
	for _, devices := range l.users {
		for _, current := range devices {
			initialCounts[current] = current.writeCount.Load()
		}
	}
	if err := sleep(ctx, loadDuration); err != nil {
		return err
	}
	return waitUntil(ctx, "every device has a write acknowledged", func() error {
		for current, initialCount := range initialCounts {
			// The first acknowledgment may answer a request that was already in flight.
			if current.writeCount.Load() < initialCount+2 {
				return errors.New("a device is stalled")
			}
		}
		return nil
	})
}

func buildSession(startedAt time.Time) api.SessionUpload {
	startedAt = startedAt.UTC()
	return api.SessionUpload{
		ID: uuid.New(), Mode: api.SessionModePomodoro, Source: api.SessionSourceLive, FocusSec: int(sessionLength.Seconds()),
		StartedAt: startedAt, EndedAt: startedAt.Add(sessionLength), LocalDate: api.LocalDate{Time: startedAt},
	}
}
