package avatar

import (
	"bytes"
	"image"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
)

// The transform that makes an image upright, by EXIF orientation. imaging's own AutoOrientation reads only JPEG.
var uprightTransforms = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// readOrientation returns the EXIF orientation of upload, or 0 when it has none.
func readOrientation(upload []byte, format imagemeta.ImageFormat) (orientation uint16) {
	// Damaged metadata is no reason to refuse an image whose pixels decode.
	_, _ = imagemeta.Decode(imagemeta.Options{
		R: bytes.NewReader(upload), ImageFormat: format, Sources: imagemeta.EXIF,
		ShouldHandleTag: func(tag imagemeta.TagInfo) bool { return tag.Namespace == "IFD0" && tag.Tag == "Orientation" },
		HandleTag: func(tag imagemeta.TagInfo) error {
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	return orientation
}

func applyOrientation(source *image.NRGBA, orientation uint16) *image.NRGBA {
	if transform, ok := uprightTransforms[orientation]; ok {
		return transform(source)
	}
	return source
}
