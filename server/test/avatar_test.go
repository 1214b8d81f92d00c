package test

import (
	"bytes"
	"image"
	"image/color"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func TestSupportedFormatsBecomeA512PixelJPEG(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	for _, content := range [][]byte{encodeImage(t, imaging.JPEG), encodeImage(t, imaging.PNG), buildWebP()} {
		stored := downloadAvatar(t, uploadAvatar(user, content))

		assert.Equal(t, image.Pt(512, 512), stored.Bounds().Size())
		assertColor(t, red, stored.At(100, 256))
	}
}

func TestRotatedPhotoComesOutUpright(t *testing.T) {
	t.Parallel()
	for format, photo := range map[string]struct {
		content     []byte
		left, right color.Color
	}{
		"JPEG": {insertJPEGEXIF(encodeImage(t, imaging.JPEG)), red, blue},
		"PNG":  {insertPNGEXIF(encodeImage(t, imaging.PNG)), red, blue},
		"WebP": {buildExtendedWebP(2, 2, buildTwoColorStream()), color.NRGBA{R: 255, B: 255, A: 255}, color.White},
	} {
		t.Run(format, func(t *testing.T) {
			stored := downloadAvatar(t, uploadAvatar(shared.CreateUser(t), photo.content))

			assertColor(t, photo.left, stored.At(500, 10))
			assertColor(t, photo.right, stored.At(10, 500))
		})
	}
}

func TestNoLocationTagSurvives(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	stored := user.Get(uploadAvatar(user, insertJPEGEXIF(encodeImage(t, imaging.JPEG)))).Expect(http.StatusOK).Body

	assert.False(t, bytes.Contains(stored, []byte("Exif")))
	assert.False(t, bytes.Contains(stored, []byte(locationText)))
}

func TestNarrowTransparentImageBecomesAWhiteSquare(t *testing.T) {
	t.Parallel()
	content := encodePixels(t, imaging.New(1, 20_000, color.Transparent), imaging.PNG)

	assertColor(t, color.White, downloadAvatar(t, uploadAvatar(shared.CreateUser(t), content)).At(256, 256))
}

func TestBadUploadGetsAClearErrorAndKeepsTheAvatar(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	jpegImage, pngImage := encodeImage(t, imaging.JPEG), encodeImage(t, imaging.PNG)
	avatarURL := uploadAvatar(user, pngImage)

	for _, refusal := range []struct {
		content []byte
		status  int
		code    api.ErrorCode
	}{
		{nil, http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedImage},
		{[]byte("not an image"), http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedImage},
		{encodeImage(t, imaging.GIF), http.StatusUnsupportedMediaType, api.ErrorCodeUnsupportedImage},
		{jpegImage[:20], http.StatusUnprocessableEntity, api.ErrorCodeDamagedImage},
		{jpegImage[:len(jpegImage)-40], http.StatusUnprocessableEntity, api.ErrorCodeDamagedImage},
		{pngImage[:len(pngImage)-40], http.StatusUnprocessableEntity, api.ErrorCodeDamagedImage},
		{setPNGSize(slices.Clone(pngImage), 5000, 5001), http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge},
		{slices.Concat(jpegImage, make([]byte, 8<<20+1-len(jpegImage))), http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge},
	} {
		postFormFile(user, "avatar", refusal.content).ExpectError(refusal.status, refusal.code)
	}
	postFormFile(user, "photo", pngImage).ExpectFieldError(api.ErrorCodeInvalidField, "avatar")

	assert.Equal(t, &avatarURL, harness.Fetch[api.User](user, "/me").AvatarURL)
}

func TestReplacedAvatarIsDeleted(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	previousURL := uploadAvatar(user, buildWebP())

	currentURL := uploadAvatar(user, buildWebP())

	user.Get(previousURL).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
	waitUntilObjectIsDeleted(user, previousURL)
	assert.True(t, isObjectStored(user, currentURL))
	assert.Zero(t, shared.CountRows(t, "file_deletions WHERE '/avatars/' || key = $1", currentURL))
}

func TestRemovedAvatarIsDeleted(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	avatarURL := uploadAvatar(user, buildWebP())

	assert.Nil(t, harness.Decode[api.User](user.Delete("/me/avatar"), http.StatusOK).AvatarURL)

	waitUntilObjectIsDeleted(user, avatarURL)
}

func TestOnlyAnExistingAvatarIsCacheable(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	assert.Contains(t, user.Get(uploadAvatar(user, buildWebP())).Header.Get("Cache-Control"), "immutable")
	assert.Equal(t, "no-store", user.Get("/avatars/UNKNOWN.jpg").Expect(http.StatusNotFound).Header.Get("Cache-Control"))
}
