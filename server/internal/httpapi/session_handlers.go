package httpapi

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"salkim/server/api"
)

func (h *handlers) CreateSession(c context.Context, request api.CreateSessionRequestObject) (api.CreateSessionResponseObject, error) {
	ctx, caller := getScope(c)
	receipt, isCreated, err := h.Sessions.CreateSession(ctx, caller, *request.Body)
	if isCreated {
		return api.CreateSession201JSONResponse(receipt), err
	}
	return api.CreateSession200JSONResponse(receipt), err
}

func (h *handlers) DeleteSession(c context.Context, request api.DeleteSessionRequestObject) (api.DeleteSessionResponseObject, error) {
	ctx, caller := getScope(c)
	receipt, err := h.Sessions.DeleteSession(ctx, caller.UserID, request.ID)
	return api.DeleteSession200JSONResponse(receipt), err
}

func (h *handlers) ListSessions(c context.Context, request api.ListSessionsRequestObject) (api.ListSessionsResponseObject, error) {
	ctx, caller := getScope(c)
	list, err := h.Sessions.ListSessions(ctx, caller.UserID, request.Params.From.Time, request.Params.To.Time)
	return api.ListSessions200JSONResponse(list), err
}

func (h *handlers) GetStats(c context.Context, request api.GetStatsRequestObject) (api.GetStatsResponseObject, error) {
	ctx, caller := getScope(c)
	from, err := h.Sessions.GetStatsStart(request.Params.Period, caller.TimeZone)
	if err != nil {
		return nil, err
	}
	// The header may list several tags, and a compressing proxy prefixes each with W/.
	knownTags := request.Params.IfNoneMatch
	if knownTags != nil && strings.Contains(*knownTags, formatStatsETag(caller.UserID, from, caller.HistoryVersion)) {
		return api.GetStats304Response{}, nil
	}
	stats, err := h.Sessions.GetStats(ctx, caller.UserID, from)
	return statsResponse{stats: stats, etag: formatStatsETag(caller.UserID, from, stats.HistoryVersion)}, err
}

func formatStatsETag(userID uuid.UUID, from time.Time, historyVersion int64) string {
	return fmt.Sprintf(`"%s.%s.%d"`, userID, from.Format(time.DateOnly), historyVersion)
}

func (h *handlers) ExportSessions(c context.Context, _ api.ExportSessionsRequestObject) (api.ExportSessionsResponseObject, error) {
	ctx, caller := getScope(c)
	return csvResponse(func(output io.Writer) error {
		return h.Sessions.ExportSessions(ctx, caller.UserID, output)
	}), nil
}

// csvResponse writes straight to the client, where the generated response type would need a reader.
type csvResponse func(output io.Writer) error

func (writeCSV csvResponse) VisitExportSessionsResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
	writer.Header().Set("Content-Disposition", `attachment; filename="salkim-sessions.csv"`)
	return writeCSV(writer)
}
