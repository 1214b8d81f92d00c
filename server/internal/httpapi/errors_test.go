package httpapi

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/api"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	document, err := api.LoadDocument()
	require.NoError(t, err)

	for _, code := range document.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByCode, api.ErrorCode(code.(string)))
	}
}

func TestUnknownErrorHidesItsText(t *testing.T) {
	assert.Equal(t, errInternal, toAppError(errors.New(`relation "users" does not exist`)))
}
