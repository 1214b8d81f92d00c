package avatar

import (
	"bytes"
	"image"
	"image/color"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"salkim/server/api"
	"salkim/server/internal/apperror"
)

const (
	// MaxUploadBytes is the size limit of an uploaded image.
	MaxUploadBytes = 8 << 20

	maxPixelCount = 25_000_000
	// Encoders write about 10 scans. Each costs a pass over every pixel, and 8 MiB can hold 200,000.
	maxScanCount = 100
	sideLength   = 512
	jpegQuality  = 85
)

// ErrTooLarge refuses an image past MaxUploadBytes or the pixel limit.
var ErrTooLarge = apperror.NewForField(api.ErrorCodeImageTooLarge, "avatar", "must be at most 8 MiB and 25 megapixels")

var (
	errUnsupported = apperror.NewForField(api.ErrorCodeUnsupportedImage, "avatar", "must be a JPEG, PNG or WebP image")
	errDamaged     = apperror.NewForField(api.ErrorCodeDamagedImage, "avatar", "is truncated or corrupt")

	errTooManyScans = apperror.NewForField(api.ErrorCodeImageTooLarge, "avatar", "must have at most %d JPEG scans", maxScanCount)

	supportedFormats = map[string]imagemeta.ImageFormat{"jpeg": imagemeta.JPEG, "png": imagemeta.PNG, "webp": imagemeta.WebP}
	// The start-of-scan marker, and the high byte of its length.
	scanPrefix = []byte{0xFF, 0xDA, 0x00}
)

// checkHeader refuses an upload by its size, format, dimensions and scan count, without decoding any pixel.
func checkHeader(upload []byte) (pixelCount int, err error) {
	if len(upload) > MaxUploadBytes {
		return 0, ErrTooLarge
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	_, isSupported := supportedFormats[format]
	switch {
	case !isSupported:
		return 0, errUnsupported
	case err != nil || header.Width < 1 || header.Height < 1:
		return 0, errDamaged
	case header.Width > maxPixelCount/header.Height:
		return 0, ErrTooLarge
	case format == "jpeg" && bytes.Count(upload, scanPrefix) > maxScanCount:
		return 0, errTooManyScans
	}
	return header.Width * header.Height, nil
}

// convertToJPEG returns the upright center square of upload on a white background, with no metadata.
func convertToJPEG(upload []byte) ([]byte, error) {
	source, format, err := image.Decode(bytes.NewReader(upload))
	if err != nil {
		return nil, errDamaged
	}
	// imaging.Fill scales a narrow image before cropping it, which has no memory bound.
	shortSide := min(source.Bounds().Dx(), source.Bounds().Dy())
	square := imaging.Resize(imaging.CropCenter(source, shortSide, shortSide), sideLength, sideLength, imaging.CatmullRom)
	upright := applyOrientation(square, readOrientation(upload, supportedFormats[format]))
	opaque := imaging.OverlayCenter(imaging.New(sideLength, sideLength, color.White), upright, 1)

	var output bytes.Buffer
	err = imaging.Encode(&output, opaque, imaging.JPEG, imaging.JPEGQuality(jpegQuality))
	return output.Bytes(), err
}
