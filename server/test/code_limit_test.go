package test

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

// startLimitedServer uses the production limits per address, and a limit per IP that a test can reach.
func startLimitedServer(t *testing.T, perIPHour int, trustedProxies string) *harness.Server {
	return harness.Start(t, map[string]string{
		"CODE_MIN_INTERVAL": "", "CODE_LIMIT_PER_EMAIL_HOUR": "", "CODE_LIMIT_PER_EMAIL_DAY": "",
		"CODE_LIMIT_PER_IP_HOUR": strconv.Itoa(perIPHour), "TRUSTED_PROXIES": trustedProxies,
	})
}

func postCodeRequest(client *harness.Client, email string) harness.Response {
	return client.Post("/auth/code", object{"email": email})
}

func TestCodeRequestsPerAddressAreLimited(t *testing.T) {
	t.Parallel()
	server := startLimitedServer(t, 300, "")
	for _, limit := range []struct {
		allowedCount          int
		spacing, expectedWait time.Duration
	}{
		{1, 0, 30 * time.Second},
		{5, time.Minute, 55 * time.Minute},
		{20, time.Hour, 4 * time.Hour},
	} {
		client, email := server.NewClient(t), harness.NewEmail()
		for range limit.allowedCount {
			postCodeRequest(client, email).Expect(http.StatusAccepted)
			server.Clock.Advance(limit.spacing)
		}

		refusal := postCodeRequest(client, email)
		refusal.ExpectError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
		wait, err := time.ParseDuration(refusal.Header.Get("Retry-After") + "s")
		require.NoError(t, err)
		assert.InDelta(t, limit.expectedWait.Seconds(), wait.Seconds(), 20)

		server.Clock.Advance(wait)
		postCodeRequest(client, email).Expect(http.StatusAccepted)
	}
}

func TestCodeLimitHoldsForConcurrentRequestsAcrossReplicas(t *testing.T) {
	t.Parallel()
	settings := map[string]string{"CODE_MIN_INTERVAL": "30s"}
	first := harness.Start(t, settings)
	replicas := []*harness.Server{first, first.StartReplica(t, settings)}

	statuses := runConcurrently(8, func(index int) harness.Response {
		return postCodeRequest(replicas[index%2].NewClient(t), "same@example.com")
	})

	assert.Equal(t, map[int]int{http.StatusAccepted: 1, http.StatusTooManyRequests: 7}, statuses)
}

func TestForwardedAddressOfAnUntrustedPeerIsIgnored(t *testing.T) {
	t.Parallel()
	client := startLimitedServer(t, 1, "").NewClient(t)

	postCodeRequest(client.WithHeader("X-Forwarded-For", "192.0.2.1"), harness.NewEmail()).Expect(http.StatusAccepted)
	postCodeRequest(client.WithHeader("X-Forwarded-For", "192.0.2.2"), harness.NewEmail()).Expect(http.StatusTooManyRequests)
}

func TestClientsBehindATrustedProxyAreLimitedByNetwork(t *testing.T) {
	t.Parallel()
	client := startLimitedServer(t, 1, "127.0.0.1").NewClient(t)
	postFrom := func(address string) harness.Response {
		return postCodeRequest(client.WithHeader("X-Forwarded-For", address), harness.NewEmail())
	}

	postFrom("192.0.2.1").Expect(http.StatusAccepted)
	postFrom("192.0.2.2").Expect(http.StatusAccepted)
	postFrom("2001:db8::1").Expect(http.StatusAccepted)
	postFrom("2001:db8::2").Expect(http.StatusTooManyRequests)
}
