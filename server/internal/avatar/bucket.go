package avatar

import (
	"bytes"
	"context"
	"errors"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"salkim/server/internal/apperror"
	"salkim/server/internal/config"
)

const (
	storageTimeout     = 5 * time.Second
	storageMaxAttempts = 2
)

// Bucket stores JPEG files in S3-compatible storage. A storage failure is reported as unavailable.
type Bucket struct {
	client *s3.Client
	name   *string
}

// NewBucket configures a client without connecting.
func NewBucket(settings config.S3) *Bucket {
	client := s3.New(s3.Options{
		BaseEndpoint:     &settings.Endpoint,
		Region:           settings.Region,
		UsePathStyle:     true,
		Credentials:      credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		RetryMaxAttempts: storageMaxAttempts,
		// Some compatible stores reject the SDK's default CRC32 checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Bucket{client: client, name: &settings.Bucket}
}

func (b *Bucket) putObject(ctx context.Context, key string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	_, err := b.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: b.name, Key: &key, Body: bytes.NewReader(content), ContentType: new("image/jpeg"),
	})
	return wrapStorageError(err)
}

func (b *Bucket) getObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: b.name, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, apperror.ErrNotFound
	}
	if err != nil {
		return nil, wrapStorageError(err)
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	return content, wrapStorageError(err)
}

func (b *Bucket) deleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	_, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: b.name, Key: &key})
	return wrapStorageError(err)
}

func wrapStorageError(err error) error {
	if err == nil {
		return nil
	}
	return apperror.NewUnavailable("the file storage", err)
}
