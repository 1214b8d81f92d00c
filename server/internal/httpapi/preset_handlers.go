package httpapi

import (
	"context"

	"salkim/server/api"
)

func (h *handlers) ListPresets(c context.Context, _ api.ListPresetsRequestObject) (api.ListPresetsResponseObject, error) {
	ctx, caller := getScope(c)
	list, err := h.Presets.ListPresets(ctx, caller.UserID)
	return api.ListPresets200JSONResponse{PresetListJSONResponse: api.PresetListJSONResponse(list)}, err
}

func (h *handlers) CreatePreset(c context.Context, request api.CreatePresetRequestObject) (api.CreatePresetResponseObject, error) {
	ctx, caller := getScope(c)
	preset, isCreated, err := h.Presets.CreatePreset(ctx, caller.UserID, *request.Body)
	if isCreated {
		return api.CreatePreset201JSONResponse(preset), err
	}
	return api.CreatePreset200JSONResponse(preset), err
}

func (h *handlers) UpdatePreset(c context.Context, request api.UpdatePresetRequestObject) (api.UpdatePresetResponseObject, error) {
	ctx, caller := getScope(c)
	preset, err := h.Presets.UpdatePreset(ctx, caller.UserID, request.ID, *request.Body)
	return api.UpdatePreset200JSONResponse(preset), err
}

func (h *handlers) DeletePreset(c context.Context, request api.DeletePresetRequestObject) (api.DeletePresetResponseObject, error) {
	ctx, caller := getScope(c)
	return api.DeletePreset204Response{}, h.Presets.DeletePreset(ctx, caller.UserID, request.ID)
}

func (h *handlers) ReorderPresets(c context.Context, request api.ReorderPresetsRequestObject) (api.ReorderPresetsResponseObject, error) {
	ctx, caller := getScope(c)
	list, err := h.Presets.ReorderPresets(ctx, caller.UserID, request.Body.Ids)
	return api.ReorderPresets200JSONResponse{PresetListJSONResponse: api.PresetListJSONResponse(list)}, err
}
