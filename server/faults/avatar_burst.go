//go:build unix

package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"strconv"
	"sync"
	"time"
)

const (
	burstUploadCount = 64
	burstTimeout     = 2 * time.Minute
	maxRuntimeBytes  = 2 << 30
)

// The runtime never gives address space back, so this metric is a high-water mark.
var runtimeBytesPattern = regexp.MustCompile(`(?m)^go_memstats_sys_bytes (\S+)$`)

// uploadLargeAvatars sends one replica many images at the pixel limit and near the size limit, all at once.
func (r faultRun) uploadLargeAvatars(ctx context.Context) error {
	form, err := buildAvatarForm(5000, 7<<20)
	if err != nil {
		return err
	}
	var outcomes outcomeCounter
	var uploads sync.WaitGroup
	for index := range burstUploadCount {
		user := r.load.users[index%userCount][1].client
		user.timeout = burstTimeout
		uploads.Go(func() {
			response, err := user.send(ctx, http.MethodPost, "/me/avatar", form)
			outcomes.recordOutcome(response.Status, err)
		})
	}
	uploads.Wait()

	peakBytes, err := r.getPeakMemory()
	counts := outcomes.takeCounts()
	fmt.Printf("  %d uploads of 25 megapixels: %v, peak memory %.0f MiB\n", burstUploadCount, counts, peakBytes/(1<<20))
	if peakBytes > maxRuntimeBytes || counts["200"] == 0 {
		err = errors.Join(err, fmt.Errorf("expected a stored avatar and at most %d MiB", maxRuntimeBytes>>20))
	}
	// The server closes the connection of an upload that it refuses unread, which the client may see first.
	return errors.Join(err, checkOutcomes(counts, "429", outcomeNoResponse))
}

func (r faultRun) getPeakMemory() (float64, error) {
	response, err := httpClient.Get("http://" + formatAddress(r.ports["metrics"]) + "/metrics")
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	metrics, err := io.ReadAll(response.Body)
	match := runtimeBytesPattern.FindSubmatch(metrics)
	if match == nil {
		return 0, errors.Join(err, errors.New("the metrics lack go_memstats_sys_bytes"))
	}
	return strconv.ParseFloat(string(match[1]), 64)
}
