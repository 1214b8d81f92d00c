package httpapi

import (
	"bytes"
	"context"
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/avatar"
)

func (h *handlers) UploadAvatar(c context.Context, request api.UploadAvatarRequestObject) (api.UploadAvatarResponseObject, error) {
	ctx, caller, err := getProfileScope(c)
	if err != nil {
		return nil, err
	}
	readUpload := func() ([]byte, error) {
		upload, err := readAvatarPart(request.Body)
		if err != nil {
			return nil, describeUploadError(err)
		}
		return upload, nil
	}
	if err := h.Avatars.ReplaceAvatar(ctx, caller.UserID, readUpload); err != nil {
		return nil, err
	}
	user, err := h.Accounts.GetProfile(ctx, caller.UserID)
	return api.UploadAvatar200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (h *handlers) DeleteAvatar(c context.Context, _ api.DeleteAvatarRequestObject) (api.DeleteAvatarResponseObject, error) {
	ctx, caller, err := getProfileScope(c)
	if err != nil {
		return nil, err
	}
	if err := h.Avatars.RemoveAvatar(ctx, caller.UserID); err != nil {
		return nil, err
	}
	user, err := h.Accounts.GetProfile(ctx, caller.UserID)
	return api.DeleteAvatar200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (h *handlers) GetAvatar(c context.Context, request api.GetAvatarRequestObject) (api.GetAvatarResponseObject, error) {
	ctx, _ := getScope(c)
	content, err := h.Avatars.GetImage(ctx, request.Key)
	return api.GetAvatar200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
		Headers:       api.GetAvatar200ResponseHeaders{CacheControl: "public, max-age=31536000, immutable"},
	}, err
}

// readAvatarPart returns the content of the part named "avatar", or io.EOF when the form has none.
func readAvatarPart(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, err
		}
		if part.FormName() == "avatar" {
			return io.ReadAll(part)
		}
	}
}

func describeUploadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return avatar.ErrTooLarge
	}
	if errors.Is(err, io.EOF) {
		return apperror.NewForField(api.ErrorCodeInvalidField, "avatar", "is required")
	}
	return describeRequestError(err)
}
