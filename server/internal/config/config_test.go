package config

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func buildEnvironment() map[string]string {
	return map[string]string{
		"SECRET_KEY": "abcdefghijklmnopqrstuvwxyz012345", "DATABASE_URL": "postgres://db.example.com/salkim",
		"REDIS_URL": "redis://redis.example.com", "SMTP_HOST": "smtp.example.com", "SMTP_FROM": "Salkım <no-reply@example.com>",
		"S3_ENDPOINT": "https://s3.example.com", "S3_BUCKET": "avatars", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "key",
	}
}

func TestDefaultsAreSafe(t *testing.T) {
	settings, err := Load(buildEnvironment())

	require.NoError(t, err)
	assert.Empty(t, settings.CORSOrigins)
	assert.Empty(t, settings.TrustedProxies)
	assert.Equal(t, "starttls", settings.SMTP.Security)
	assert.Equal(t, CodeLimits{MinInterval: 30 * time.Second, PerEmailHour: 5, PerEmailDay: 20, PerIPHour: 300}, settings.CodeLimits)
}

func TestEachMissingSettingIsNamed(t *testing.T) {
	for name := range buildEnvironment() {
		environment := buildEnvironment()
		delete(environment, name)

		_, err := Load(environment)

		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidSettingIsNamed(t *testing.T) {
	for _, setting := range [][2]string{
		{"SECRET_KEY", "abcdefghijklmnopqrstuvwxyz01234"},
		{"SECRET_KEY", strings.Repeat("changeme", 8)},
		{"SMTP_SECURITY", "ssl"},
		{"SMTP_FROM", "Salkım"},
		{"DATABASE_MAX_CONNECTIONS", "0"},
	} {
		environment := buildEnvironment()
		environment[setting[0]] = setting[1]

		_, err := Load(environment)

		assert.ErrorContains(t, err, setting[0])
	}
}
