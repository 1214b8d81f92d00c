// Package test exercises the whole server over HTTP and WebSocket, on PostgreSQL.
package test

import (
	"errors"
	"fmt"
	"os"
	"testing"

	"go.uber.org/goleak"

	"salkim/server/dev/harness"
)

// shared serves the tests that neither move the clock nor change a setting. Each uses users of its own.
var shared *harness.Server

func TestMain(m *testing.M) {
	var err error
	if shared, err = harness.New(nil); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	exitCode := m.Run()
	// With every server closed, any goroutine that is left has leaked.
	if err := errors.Join(shared.Close(), goleak.Find()); err != nil {
		fmt.Fprintln(os.Stderr, err)
		exitCode = 1
	}
	os.Exit(exitCode)
}
