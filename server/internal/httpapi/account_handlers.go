package httpapi

import (
	"context"

	"salkim/server/api"
)

func (h *handlers) GetProfile(c context.Context, _ api.GetProfileRequestObject) (api.GetProfileResponseObject, error) {
	ctx, caller := getScope(c)
	user, err := h.Accounts.GetProfile(ctx, caller.UserID)
	return api.GetProfile200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (h *handlers) UpdateProfile(c context.Context, request api.UpdateProfileRequestObject) (api.UpdateProfileResponseObject, error) {
	ctx, caller := getScope(c)
	user, err := h.Accounts.UpdateProfile(ctx, caller, *request.Body)
	return api.UpdateProfile200JSONResponse{UserJSONResponse: api.UserJSONResponse(user)}, err
}

func (h *handlers) DeleteAccount(c context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	ctx, caller := getScope(c)
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, caller.UserID)
}
