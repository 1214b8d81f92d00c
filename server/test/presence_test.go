package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func getFriendPresence(viewer *harness.Client) api.Presence {
	viewer.T.Helper()
	return *listFriends(viewer).Friends[0].Presence
}

func TestMissingPresenceIsIdle(t *testing.T) {
	t.Parallel()
	viewer := createFriend(shared.CreateUser(t))

	assert.Equal(t, api.Presence{State: api.PresenceStateIdle}, getFriendPresence(viewer))
}

func TestForegroundPresenceTurnsIdleAfterThreeMinutes(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	worker := server.CreateUser(t)
	viewer := createFriend(worker)
	sendPresence(worker, buildWorkingPresence(server.Clock.Now()))

	server.Clock.Advance(160 * time.Second)
	assert.Equal(t, api.PresenceStateWorking, getFriendPresence(viewer).State)
	server.Clock.Advance(20 * time.Second)
	assert.Equal(t, api.Presence{State: api.PresenceStateIdle}, getFriendPresence(viewer))
}

func TestLockedPhoneIsWorkingUntilThePhaseEndsWhateverItsClock(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	for _, skew := range []time.Duration{0, 10 * time.Minute, -10 * time.Minute} {
		worker := server.CreateUser(t)
		viewer := createFriend(worker)
		sendPresence(worker, mergeFields(buildWorkingPresence(server.Clock.Now().Add(skew)), object{"isBackground": true}))

		server.Clock.Advance(49 * time.Minute)
		assert.Equal(t, api.PresenceStateWorking, getFriendPresence(viewer).State, skew)
		server.Clock.Advance(61 * time.Second)
		assert.Equal(t, api.PresenceStateIdle, getFriendPresence(viewer).State, skew)
	}
}

func TestOlderUpdateIsIgnored(t *testing.T) {
	t.Parallel()
	worker, now := shared.CreateUser(t), shared.Clock.Now()
	viewer := createFriend(worker)

	sendPresence(worker, object{"state": "break", "since": now, "sentAt": now})
	sendPresence(worker, buildWorkingPresence(now.Add(-time.Second)))

	assert.Equal(t, api.PresenceStateBreak, getFriendPresence(viewer).State)
}

func TestFastClockDoesNotSuppressAnotherDevice(t *testing.T) {
	t.Parallel()
	worker := shared.CreateUser(t)
	viewer := createFriend(worker)

	sendPresence(worker, buildWorkingPresence(shared.Clock.Now().Add(time.Hour)))
	sendPresence(worker, object{"state": "idle", "since": shared.Clock.Now(), "sentAt": shared.Clock.Now()})

	assert.Equal(t, api.PresenceStateIdle, getFriendPresence(viewer).State)
}

func TestPhaseEndsAtMost185MinutesAhead(t *testing.T) {
	t.Parallel()
	worker, now := shared.CreateUser(t), shared.Clock.Now()

	sendPresence(worker, object{"state": "working", "since": now, "phaseEndsAt": now.Add(185 * time.Minute)})
	worker.Put("/presence", object{"state": "working", "since": now, "phaseEndsAt": now.Add(186 * time.Minute)}).
		ExpectFieldError(api.ErrorCodeInvalidField, "phaseEndsAt")
}

func TestExtremeTimesDoNotBreakAFriendsList(t *testing.T) {
	t.Parallel()
	worker := shared.CreateUser(t)
	viewer := createFriend(worker)

	sendPresence(worker, object{
		"state": "working", "since": "9999-12-31T23:59:59-12:00", "phaseEndsAt": "0000-01-01T00:00:00+14:00", "sentAt": "0000-01-01T00:00:00Z",
	})

	assert.WithinDuration(t, shared.Clock.Now(), *getFriendPresence(viewer).Since, time.Minute)
}
