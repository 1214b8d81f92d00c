package test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/dev/harness"
	"salkim/server/dev/seed"
)

func TestSeedIsIdempotentAndExtendsTheHistoryOnALaterDate(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)
	applySeed := func() int {
		require.NoError(t, seed.Apply(t.Context(), server.DB, server.Clock.Now()))
		return server.CountRows(t, "sessions")
	}
	assert.Equal(t, applySeed(), applySeed())

	server.Clock.Advance(48 * time.Hour)
	applySeed()

	kerem := server.NewClient(t)
	kerem.SignIn("kerem@example.com")
	assert.Equal(t, 15000, getTotals(kerem)["2027-01-14"])
	assert.Len(t, listFriends(kerem).Friends, 200)
	assert.Zero(t, server.CountRows(t, "users WHERE length(display_name) > 30"))
}
