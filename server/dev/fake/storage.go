package fake

import (
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/spf13/afero"
)

// BucketName is the only bucket of the storage that StartStorage serves.
const BucketName = "avatars"

// StartStorage serves an S3 API on loopback that keeps each object as a file in directory.
func StartStorage(directory string) (*httptest.Server, error) {
	files, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	backend, err := s3afero.SingleBucket(BucketName, files, afero.NewMemMapFs())
	if err != nil {
		return nil, err
	}
	return httptest.NewServer(gofakes3.New(backend).Server()), nil
}
