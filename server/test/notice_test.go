package test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRequestNoticeIsOpenUntilAnswered(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
	friendshipID := openRequest(sender, recipient)

	notice := listNotices(recipient).Notices[0]
	assert.Equal(t, []any{sender.ID, friendshipID, true}, []any{notice.FromUser.ID, notice.FriendshipID, notice.IsRequestOpen})

	applyAction(recipient, friendshipID, "accept")
	assert.False(t, listNotices(recipient).Notices[0].IsRequestOpen)
}

func TestOnlyTheSelectedNoticesAreMarkedRead(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	openRequest(shared.CreateUser(t), user)
	loadedID := listNotices(user).Notices[0].ID
	openRequest(shared.CreateUser(t), user)

	user.Post("/notices/read", object{"ids": []uuid.UUID{}}).Expect(http.StatusNoContent)
	user.Post("/notices/read", object{"ids": []uuid.UUID{loadedID}}).Expect(http.StatusNoContent)

	list := listNotices(user)
	assert.Equal(t, []any{1, false, true}, []any{list.UnreadCount, list.Notices[0].Read, list.Notices[1].Read})
}

func TestAllNoticesAreMarkedReadWithoutASelection(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	for _, body := range []any{nil, object{}} {
		openRequest(shared.CreateUser(t), user)

		user.Post("/notices/read", body).Expect(http.StatusNoContent)

		assert.Zero(t, listNotices(user).UnreadCount)
	}
}

func TestAnotherUserCannotMarkANoticeRead(t *testing.T) {
	t.Parallel()
	sender, recipient := shared.CreateUser(t), shared.CreateUser(t)
	openRequest(sender, recipient)

	sender.Post("/notices/read", object{"ids": []uuid.UUID{listNotices(recipient).Notices[0].ID}}).Expect(http.StatusNoContent)

	assert.Equal(t, 1, listNotices(recipient).UnreadCount)
}

func TestListAndBadgeCoverTheNewest100Notices(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	shared.Exec(t, `
		INSERT INTO notices (id, user_id, from_user_id, friendship_id, type, created_at)
		SELECT gen_random_uuid(), $1, $2, gen_random_uuid(), 'removed', to_timestamp(number) FROM generate_series(1, 101) AS number`,
		user.ID, shared.CreateUser(t).ID)

	list := listNotices(user)

	require.Len(t, list.Notices, 100)
	assert.Equal(t, []any{100, int64(101)}, []any{list.UnreadCount, list.Notices[0].CreatedAt.Unix()})
}
