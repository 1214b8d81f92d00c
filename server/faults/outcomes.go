//go:build unix

package main

import (
	"errors"
	"fmt"
	"slices"
	"strconv"
	"sync"
)

const (
	outcomeNoResponse  = "no response"
	outcomeUnavailable = "503"
)

// outcomeCounter counts requests by status or kind of failure. Its zero value is ready for concurrent use.
type outcomeCounter struct {
	mutex  sync.Mutex
	counts map[string]int
}

func (c *outcomeCounter) recordOutcome(status int, err error) {
	outcome := strconv.Itoa(status)
	if errors.Is(err, errNoResponse) {
		outcome = outcomeNoResponse
	} else if err != nil {
		outcome = fmt.Sprintf("invalid %d: %.200s", status, err)
	}
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.counts == nil {
		c.counts = map[string]int{}
	}
	c.counts[outcome]++
}

// takeCounts returns the counts since the previous call.
func (c *outcomeCounter) takeCounts() map[string]int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	counts := c.counts
	c.counts = nil
	return counts
}

// checkOutcomes reports each outcome that is not 200, 201 or one of allowedFailures.
func checkOutcomes(counts map[string]int, allowedFailures ...string) (err error) {
	for outcome, count := range counts {
		if outcome != "200" && outcome != "201" && !slices.Contains(allowedFailures, outcome) {
			err = errors.Join(err, fmt.Errorf("%d requests had the outcome %q", count, outcome))
		}
	}
	return err
}
