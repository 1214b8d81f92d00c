package fake

import (
	"net"
	"net/http"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
	"github.com/spf13/afero"
)

// BucketName is the only bucket of the storage that StartStorage serves.
const BucketName = "avatars"

// StartStorage serves an S3 API on address that keeps each object as a file in directory.
func StartStorage(address, directory string) (*httptest.Server, error) {
	files, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, err
	}
	backend, err := s3afero.SingleBucket(BucketName, files, afero.NewMemMapFs())
	if err != nil {
		return nil, err
	}
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return nil, err
	}
	server := &httptest.Server{Listener: listener, Config: &http.Server{Handler: gofakes3.New(backend).Server()}}
	server.Start()
	return server, nil
}
