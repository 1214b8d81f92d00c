package httpapi

import (
	"context"

	"github.com/gin-gonic/gin"

	"salkim/server/api"
)

func (h *handlers) RequestCode(c context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	ctx, _ := getScope(c)
	return api.RequestCode202Response{}, h.Auth.RequestCode(ctx, *request.Body, c.(*gin.Context).ClientIP())
}

func (h *handlers) VerifyCode(c context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	ctx, _ := getScope(c)
	result, err := h.Auth.VerifyCode(ctx, *request.Body)
	return api.VerifyCode200JSONResponse(result), err
}

func (h *handlers) SignOut(c context.Context, _ api.SignOutRequestObject) (api.SignOutResponseObject, error) {
	ctx, caller := getScope(c)
	if err := h.Auth.RevokeToken(ctx, caller.TokenID); err != nil {
		return nil, err
	}
	h.Hub.CloseRevoked(ctx, caller.UserID)
	return api.SignOut204Response{}, nil
}
