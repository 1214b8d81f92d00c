// Package config declares and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"slices"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength        = 32
	minSecretDistinctBytes = 10
)

// Config holds every setting. docs/deployment.md describes them.
type Config struct {
	Host           string     `env:"HOST"`
	Port           uint16     `env:"PORT" envDefault:"8080"`
	MetricsHost    string     `env:"METRICS_HOST" envDefault:"127.0.0.1"`
	MetricsPort    uint16     `env:"METRICS_PORT" envDefault:"9090"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES"`
	CORSOrigins    []string   `env:"CORS_ORIGINS"`
	Secret         string     `env:"SECRET_KEY,notEmpty"`
	Database       Database   `envPrefix:"DATABASE_"`
	Redis          Redis      `envPrefix:"REDIS_"`
	SMTP           SMTP       `envPrefix:"SMTP_"`
	S3             S3         `envPrefix:"S3_"`
	CodeLimits     CodeLimits `envPrefix:"CODE_"`
}

// Database addresses PostgreSQL.
type Database struct {
	URL            string `env:"URL,notEmpty"`
	MaxConnections int    `env:"MAX_CONNECTIONS" envDefault:"20"`
}

// Redis addresses the job queue and the event channel. Namespace names both.
type Redis struct {
	URL       string `env:"URL,notEmpty"`
	Namespace string `env:"NAMESPACE" envDefault:"salkim"`
}

// SMTP addresses the mail relay. Security is "starttls", "tls" or "none".
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// S3 addresses the bucket that holds avatars.
type S3 struct {
	Endpoint        string `env:"ENDPOINT,notEmpty"`
	Region          string `env:"REGION" envDefault:"us-east-1"`
	Bucket          string `env:"BUCKET,notEmpty"`
	AccessKeyID     string `env:"ACCESS_KEY_ID,notEmpty"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY,notEmpty"`
}

// CodeLimits bounds requests for sign-in codes.
type CodeLimits struct {
	MinInterval  time.Duration `env:"MIN_INTERVAL" envDefault:"30s"`
	PerEmailHour int           `env:"LIMIT_PER_EMAIL_HOUR" envDefault:"5"`
	PerEmailDay  int           `env:"LIMIT_PER_EMAIL_DAY" envDefault:"20"`
	PerIPHour    int           `env:"LIMIT_PER_IP_HOUR" envDefault:"300"`
}

// Load reads the settings from environment and reports every missing or invalid one.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	return config, config.validate()
}

// LoadDatabase reads only the DATABASE_ settings.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment, Prefix: "DATABASE_"})
}

func (c Config) validate() error {
	var problems []error
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(c.Secret))))
	if len(c.Secret) < minSecretLength || len(distinctBytes) < minSecretDistinctBytes {
		problems = append(problems, fmt.Errorf(
			"SECRET_KEY must be at least %d random characters; generate one with `openssl rand -base64 32`", minSecretLength))
	}
	if !slices.Contains([]string{"starttls", "tls", "none"}, c.SMTP.Security) {
		problems = append(problems, fmt.Errorf("SMTP_SECURITY must be starttls, tls or none, got %q", c.SMTP.Security))
	}
	if _, err := mail.ParseAddress(c.SMTP.From); err != nil {
		problems = append(problems, fmt.Errorf("SMTP_FROM must be an email address: %w", err))
	}
	if min(c.CodeLimits.PerEmailHour, c.CodeLimits.PerEmailDay, c.CodeLimits.PerIPHour, c.Database.MaxConnections) < 1 {
		problems = append(problems, errors.New("DATABASE_MAX_CONNECTIONS and each CODE_LIMIT_ setting must be at least 1"))
	}
	return errors.Join(problems...)
}
