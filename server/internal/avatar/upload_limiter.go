package avatar

import (
	"errors"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
	"salkim/server/internal/apperror"
)

const (
	// Each upload holds up to MaxUploadBytes until it is converted.
	maxUploadsPerReplica = 32
	// Keeps one user's stalled connections from taking every slot.
	maxUploadsPerUser = 2
	uploadRetryDelay  = 10 * time.Second
)

// uploadLimiter bounds the uploads in progress on one replica. Its zero value is ready for use.
type uploadLimiter struct {
	mutex   sync.Mutex
	userIDs []uuid.UUID
}

// acquireSlot refuses at once when a limit is reached. After a success, call releaseSlot.
func (l *uploadLimiter) acquireSlot(userID uuid.UUID) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	userUploadCount := 0
	for _, uploaderID := range l.userIDs {
		if uploaderID == userID {
			userUploadCount++
		}
	}
	if userUploadCount >= maxUploadsPerUser {
		return apperror.NewRateLimit(api.ErrorCodeRateLimited, uploadRetryDelay,
			"a user can have at most %d avatar uploads in progress", maxUploadsPerUser)
	}
	if len(l.userIDs) >= maxUploadsPerReplica {
		return apperror.NewUnavailable("image conversion", errors.New("every upload slot is taken"))
	}
	l.userIDs = append(l.userIDs, userID)
	return nil
}

func (l *uploadLimiter) releaseSlot(userID uuid.UUID) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	index := slices.Index(l.userIDs, userID)
	l.userIDs = slices.Delete(l.userIDs, index, index+1)
}
