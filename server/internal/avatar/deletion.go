package avatar

import (
	"context"
	"time"

	"gorm.io/gorm"
)

const deletionBatchSize = 500

type fileDeletion struct {
	Key   string `gorm:"primaryKey"`
	DueAt time.Time
}

// RecordDeletion marks the object with key for deletion, in the transaction that drops the reference to it.
// A nil key is ignored.
func (s *Service) RecordDeletion(tx *gorm.DB, key *string) error {
	if key == nil {
		return nil
	}
	// The zero DueAt is in the past on every replica's clock.
	return tx.Create(&fileDeletion{Key: *key}).Error
}

// StartDeletion enqueues the job that deletes a recorded key. If that fails, the periodic run deletes it.
// A nil key is ignored.
func (s *Service) StartDeletion(ctx context.Context, key *string) {
	if key == nil {
		return
	}
	if err := s.Queue.EnqueueDeleteFiles(ctx); err != nil {
		s.Logger.Warn("file deletion is deferred to the periodic job", "error", err)
	}
}

// DeleteDueFiles removes every recorded object that is due, and then its record.
func (s *Service) DeleteDueFiles(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	var batch []fileDeletion
	return db.Where("due_at <= ?", s.Now()).FindInBatches(&batch, deletionBatchSize, func(*gorm.DB, int) error {
		for _, deletion := range batch {
			if err := s.Bucket.deleteObject(ctx, deletion.Key); err != nil {
				return err
			}
			if err := db.Delete(&deletion).Error; err != nil {
				return err
			}
		}
		return nil
	}).Error
}
