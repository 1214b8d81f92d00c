package avatar

import (
	"bytes"
	"context"
	"errors"
	"io"
	"strings"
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
	return wrapStorageError(err, key)
}

func (b *Bucket) getObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	object, err := b.client.GetObject(ctx, &s3.GetObjectInput{Bucket: b.name, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, apperror.ErrNotFound
	}
	if err != nil {
		return nil, wrapStorageError(err, key)
	}
	defer object.Body.Close()
	content, err := io.ReadAll(object.Body)
	return content, wrapStorageError(err, key)
}

func (b *Bucket) deleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, storageTimeout)
	defer cancel()
	_, err := b.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: b.name, Key: &key})
	return wrapStorageError(err, key)
}

// redactedError omits key from its text, because it is logged and the key alone gives access to the image.
type redactedError struct {
	cause error
	key   string
}

func (e redactedError) Error() string { return strings.ReplaceAll(e.cause.Error(), e.key, "[key]") }
func (e redactedError) Unwrap() error { return e.cause }

func wrapStorageError(err error, key string) error {
	if err == nil {
		return nil
	}
	return apperror.NewUnavailable("the file storage", redactedError{cause: err, key: key})
}
