package avatar

import (
	"bytes"
	"errors"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"salkim/server/api"
	"salkim/server/internal/apperror"
)

const (
	// MaxUploadBytes is the size limit of an uploaded image.
	MaxUploadBytes = 8 << 20

	maxPixelCount = 25_000_000
	sideLength    = 512
	jpegQuality   = 85
)

// ErrTooLarge refuses an image past MaxUploadBytes or the pixel limit.
var ErrTooLarge = apperror.NewForField(api.ErrorCodeImageTooLarge, "avatar", "must be at most 8 MiB and 25 megapixels")

var (
	errUnsupported = apperror.NewForField(api.ErrorCodeUnsupportedImage, "avatar", "must be a JPEG, PNG or WebP image")
	errDamaged     = apperror.NewForField(api.ErrorCodeDamagedImage, "avatar", "is truncated or corrupt")

	supportedFormats = []string{"jpeg", "png", "webp"}
)

// checkHeader refuses an upload by its size, format and dimensions, without decoding any pixel.
func checkHeader(upload []byte) error {
	if len(upload) > MaxUploadBytes {
		return ErrTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	switch {
	case errors.Is(err, image.ErrFormat) || !slices.Contains(supportedFormats, format):
		return errUnsupported
	case err != nil || header.Width < 1 || header.Height < 1:
		return errDamaged
	case header.Width > maxPixelCount/header.Height:
		return ErrTooLarge
	}
	return nil
}

// convertToJPEG returns the upright center square of upload on a white background, with no metadata.
func convertToJPEG(upload []byte) ([]byte, error) {
	source, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil {
		return nil, errDamaged
	}
	// imaging.Fill scales a narrow image before cropping it, which has no memory bound.
	shortSide := min(source.Bounds().Dx(), source.Bounds().Dy())
	square := imaging.Resize(imaging.CropCenter(source, shortSide, shortSide), sideLength, sideLength, imaging.CatmullRom)
	opaque := imaging.OverlayCenter(imaging.New(sideLength, sideLength, color.White), square, 1)

	var output bytes.Buffer
	err = imaging.Encode(&output, opaque, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return output.Bytes(), err
}
