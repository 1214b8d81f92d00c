package httpapi

import (
	"context"

	"salkim/server/api"
)

func (h *handlers) FindUser(c context.Context, request api.FindUserRequestObject) (api.FindUserResponseObject, error) {
	ctx, caller := getScope(c)
	user, err := h.Friends.FindUser(ctx, caller.UserID, request.Params.Username)
	return api.FindUser200JSONResponse{User: user}, err
}

func (h *handlers) ListFriends(c context.Context, _ api.ListFriendsRequestObject) (api.ListFriendsResponseObject, error) {
	ctx, caller := getScope(c)
	lists, err := h.Friends.ListFriends(ctx, caller.UserID)
	return api.ListFriends200JSONResponse(lists), err
}

func (h *handlers) CreateFriendRequest(c context.Context, request api.CreateFriendRequestRequestObject) (api.CreateFriendRequestResponseObject, error) {
	ctx, caller, err := getProfileScope(c)
	if err != nil {
		return nil, err
	}
	result, err := h.Friends.SendRequest(ctx, caller.UserID, request.Body.Username)
	return api.CreateFriendRequest201JSONResponse(result), err
}

func (h *handlers) ApplyFriendAction(c context.Context, request api.ApplyFriendActionRequestObject) (api.ApplyFriendActionResponseObject, error) {
	ctx, caller := getScope(c)
	return api.ApplyFriendAction204Response{}, h.Friends.ApplyAction(ctx, caller.UserID, request.ID, request.Action)
}

func (h *handlers) UpdatePresence(c context.Context, request api.UpdatePresenceRequestObject) (api.UpdatePresenceResponseObject, error) {
	ctx, caller := getScope(c)
	return api.UpdatePresence204Response{}, h.Presence.UpdatePresence(ctx, caller.UserID, *request.Body)
}

func (h *handlers) GetLeaderboard(c context.Context, request api.GetLeaderboardRequestObject) (api.GetLeaderboardResponseObject, error) {
	ctx, caller, err := getProfileScope(c)
	if err != nil {
		return nil, err
	}
	leaderboard, err := h.Leaderboard.GetLeaderboard(ctx, caller, request.Params.Period)
	return api.GetLeaderboard200JSONResponse(leaderboard), err
}

func (h *handlers) ListNotices(c context.Context, _ api.ListNoticesRequestObject) (api.ListNoticesResponseObject, error) {
	ctx, caller := getScope(c)
	list, err := h.Notices.ListNotices(ctx, caller.UserID)
	return api.ListNotices200JSONResponse(list), err
}

func (h *handlers) MarkNoticesRead(c context.Context, request api.MarkNoticesReadRequestObject) (api.MarkNoticesReadResponseObject, error) {
	ctx, caller := getScope(c)
	return api.MarkNoticesRead204Response{}, h.Notices.MarkRead(ctx, caller.UserID, request.Body)
}
