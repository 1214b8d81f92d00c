package test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"salkim/server/api"
	"salkim/server/dev/harness"
)

func createPreset(user *harness.Client, preset object) api.Preset {
	user.T.Helper()
	return harness.Decode[api.Preset](user.Post("/presets", preset), http.StatusCreated)
}

func listPresets(user *harness.Client) []api.Preset {
	user.T.Helper()
	return harness.Fetch[api.PresetList](user, "/presets").Presets
}

func getPresetPath(preset object) string {
	return fmt.Sprint("/presets/", preset["id"])
}

func TestPresetRangesIncludeBothEndsAndNothingBeyond(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	for field, bounds := range map[string][2]int{
		"workMin": {1, 180}, "breakMin": {0, 60}, "longBreakMin": {0, 90}, "longEvery": {1, 10}, "rounds": {1, 20},
	} {
		for inside, outside := range map[int]int{bounds[0]: bounds[0] - 1, bounds[1]: bounds[1] + 1} {
			valid := mergeFields(buildPreset("Range"), object{field: inside})
			invalid := mergeFields(valid, object{field: outside})

			user.Post("/presets", invalid).ExpectFieldError(api.ErrorCodeInvalidField, field)
			assert.EqualValues(t, inside, harness.Decode[object](user.Post("/presets", valid), http.StatusCreated)[field])
			user.Put(getPresetPath(valid), invalid).ExpectFieldError(api.ErrorCodeInvalidField, field)
			user.Put(getPresetPath(valid), valid).Expect(http.StatusOK)
		}
	}
}

func TestPresetNameHasOneToFortyCodePoints(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	createPreset(user, buildPreset("a"))
	createPreset(user, buildPreset(strings.Repeat("🍅", 40)))
	for _, name := range []string{" ", strings.Repeat("a", 41), "a\nb"} {
		user.Post("/presets", buildPreset(name)).ExpectFieldError(api.ErrorCodeInvalidField, "name")
	}
}

func TestBreakOfZeroSurvivesCreationAndEditing(t *testing.T) {
	t.Parallel()
	user, edited := shared.CreateUser(t), buildPreset("Edited")
	noBreaks := object{"breakMin": 0, "longBreakMin": 0}
	createPreset(user, mergeFields(buildPreset("Created"), noBreaks))
	createPreset(user, edited)
	user.Put(getPresetPath(edited), mergeFields(edited, noBreaks)).Expect(http.StatusOK)

	stored := listPresets(user)

	assert.Equal(t, []int{0, 0, 0, 0}, []int{stored[0].BreakMin, stored[0].LongBreakMin, stored[1].BreakMin, stored[1].LongBreakMin})
}

func TestReplayedCreationKeepsALaterEdit(t *testing.T) {
	t.Parallel()
	user, preset := shared.CreateUser(t), buildPreset("Draft")
	createPreset(user, preset)
	user.Put(getPresetPath(preset), mergeFields(preset, object{"name": "Final"})).Expect(http.StatusOK)

	replay := harness.Decode[api.Preset](user.Post("/presets", preset), http.StatusOK)

	assert.Equal(t, "Final", replay.Name)
	assert.Equal(t, []api.Preset{replay}, listPresets(user))
}

func TestDeletedPresetIsNotRestored(t *testing.T) {
	t.Parallel()
	user, preset := shared.CreateUser(t), buildPreset("Thesis")
	createPreset(user, preset)
	user.Delete(getPresetPath(preset)).Expect(http.StatusNoContent)

	user.Delete(getPresetPath(preset)).Expect(http.StatusNoContent)
	user.Post("/presets", preset).Expect(http.StatusOK)
	user.Put(getPresetPath(preset), preset).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)

	assert.Empty(t, listPresets(user))
}

func TestReorderIgnoresUnknownIDsAndAppendsOmittedPresets(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)
	createPreset(user, buildPreset("A"))
	createPreset(user, buildPreset("B"))
	last := createPreset(user, buildPreset("C"))

	user.Put("/presets", object{"ids": []uuid.UUID{uuid.New(), last.ID, last.ID}}).Expect(http.StatusOK)

	var order []string
	for _, preset := range listPresets(user) {
		order = append(order, fmt.Sprint(preset.Name, preset.Order))
	}
	assert.Equal(t, []string{"C0", "A1", "B2"}, order)
}

func TestPresetLimitHoldsUnderConcurrentCreation(t *testing.T) {
	t.Parallel()
	user := shared.CreateUser(t)

	statuses := runConcurrently(53, func(int) harness.Response { return user.Post("/presets", buildPreset("Many")) })

	assert.Equal(t, map[int]int{http.StatusCreated: 50, http.StatusConflict: 3}, statuses)
	user.Post("/presets", buildPreset("Many")).ExpectError(http.StatusConflict, api.ErrorCodePresetLimit)
}

func TestAnotherUserCannotChangeAPreset(t *testing.T) {
	t.Parallel()
	owner, other, preset := shared.CreateUser(t), shared.CreateUser(t), buildPreset("Thesis")
	created := createPreset(owner, preset)

	other.Put(getPresetPath(preset), buildPreset("Changed")).ExpectError(http.StatusNotFound, api.ErrorCodeNotFound)
	other.Delete(getPresetPath(preset)).Expect(http.StatusNoContent)

	assert.Equal(t, []api.Preset{created}, listPresets(owner))
}
