// Package fake holds the in-process stand-ins that development and tests use in place of real services.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock runs at the speed of real time from an instant that can be set. Its zero value shows the real time.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time in UTC.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load())).UTC()
}

// Set makes the clock run on from instant.
func (c *Clock) Set(instant time.Time) {
	c.offset.Store(int64(time.Until(instant)))
}

// Advance moves the clock by duration, which may be negative.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
