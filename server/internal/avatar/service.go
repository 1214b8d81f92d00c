// Package avatar converts, stores and deletes profile images.
package avatar

import (
	"context"
	"crypto/rand"
	"log/slog"
	"regexp"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"salkim/server/internal/apperror"
	"salkim/server/internal/database"
	"salkim/server/internal/job"
)

// An upload that is not referenced after this time was interrupted.
const uploadGracePeriod = time.Hour

var (
	keyPattern = regexp.MustCompile(`^[A-Z2-7]+\.jpg$`)
	// Converting takes up to about 20 bytes a pixel, so the images being converted share one pixel limit.
	pixelBudget = semaphore.NewWeighted(maxPixelCount)
)

// Service implements the avatar routes.
type Service struct {
	DB     *gorm.DB
	Bucket *Bucket
	Queue  *job.Queue
	Now    func() time.Time
	Logger *slog.Logger

	uploads uploadLimiter
}

// GetURL returns the path that serves key, or nil for a nil key.
func GetURL(key *string) *string {
	if key == nil {
		return nil
	}
	return new("/avatars/" + *key)
}

// ReplaceAvatar converts and stores the result of readUpload, which it calls only when the limits on concurrent
// uploads allow it. On any failure the user keeps the previous image.
func (s *Service) ReplaceAvatar(ctx context.Context, userID uuid.UUID, readUpload func() ([]byte, error)) error {
	if err := s.uploads.acquireSlot(userID); err != nil {
		return err
	}
	defer s.uploads.releaseSlot(userID)
	upload, err := readUpload()
	if err != nil {
		return err
	}
	content, err := convertUpload(ctx, upload)
	if err != nil {
		return err
	}
	key := rand.Text() + ".jpg"
	// setKey withdraws this record, so a crash between the two writes leaves no unreferenced object.
	if err := s.DB.WithContext(ctx).Create(&fileDeletion{Key: key, DueAt: s.Now().Add(uploadGracePeriod)}).Error; err != nil {
		return err
	}
	if err := s.Bucket.putObject(ctx, key, content); err != nil {
		return err
	}
	return s.setKey(ctx, userID, &key)
}

// RemoveAvatar clears the user's image.
func (s *Service) RemoveAvatar(ctx context.Context, userID uuid.UUID) error {
	return s.setKey(ctx, userID, nil)
}

// GetImage returns the JPEG for key. A replaced image is not found, even before its object is deleted.
func (s *Service) GetImage(ctx context.Context, key string) ([]byte, error) {
	if !keyPattern.MatchString(key) {
		return nil, apperror.ErrNotFound
	}
	var isCurrent bool
	err := s.DB.WithContext(ctx).Raw(`SELECT EXISTS (SELECT FROM users WHERE avatar_key = $1)`, key).Row().Scan(&isCurrent)
	if err != nil {
		return nil, err
	}
	if !isCurrent {
		return nil, apperror.ErrNotFound
	}
	return s.Bucket.getObject(ctx, key)
}

func (s *Service) setKey(ctx context.Context, userID uuid.UUID, key *string) error {
	var previousKey *string
	err := database.WithUserLock(ctx, s.DB, userID, func(tx *gorm.DB) error {
		err := tx.Raw(`
			WITH withdrawn AS (DELETE FROM file_deletions WHERE key = $2),
			     updated AS (UPDATE users SET avatar_key = $2 WHERE id = $1)
			SELECT avatar_key AS previous_key FROM users WHERE id = $1`,
			userID, key).Row().Scan(&previousKey)
		if err != nil {
			return err
		}
		return s.RecordDeletion(tx, previousKey)
	})
	if err == nil {
		s.StartDeletion(ctx, previousKey)
	}
	return err
}

func convertUpload(ctx context.Context, upload []byte) ([]byte, error) {
	pixelCount, err := checkHeader(upload)
	if err != nil {
		return nil, err
	}
	if err := pixelBudget.Acquire(ctx, int64(pixelCount)); err != nil {
		return nil, apperror.NewUnavailable("image conversion", err)
	}
	defer pixelBudget.Release(int64(pixelCount))
	return convertToJPEG(upload)
}
