package httpapi

import (
	"context"
	"time"

	"salkim/server/api"
	"salkim/server/internal/apperror"
	"salkim/server/internal/database"
)

const readinessTimeout = 2 * time.Second

func (h *handlers) GetHealth(_ context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h *handlers) HeadHealth(_ context.Context, _ api.HeadHealthRequestObject) (api.HeadHealthResponseObject, error) {
	return api.HeadHealth204Response{}, nil
}

func (h *handlers) GetReadiness(c context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	return api.GetReadiness204Response{}, h.checkReadiness(c)
}

func (h *handlers) HeadReadiness(c context.Context, _ api.HeadReadinessRequestObject) (api.HeadReadinessResponseObject, error) {
	return api.HeadReadiness204Response{}, h.checkReadiness(c)
}

// checkReadiness ignores Redis, SMTP and S3, because sessions upload and reads work without them.
func (h *handlers) checkReadiness(c context.Context) error {
	ctx, _ := getScope(c)
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := database.CheckSchema(ctx, h.DB); err != nil {
		return apperror.NewUnavailable("the database", err)
	}
	return nil
}
