package test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"salkim/server/dev/harness"
	"salkim/server/internal/config"
	"salkim/server/internal/database"
)

func TestReplicasThatStartTogetherMigrateOnce(t *testing.T) {
	t.Parallel()
	dependencies := harness.StartDependencies(t)
	db, err := database.Open(config.Database{URL: dependencies.Stack.Environment["DATABASE_URL"], MaxConnections: 8})
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Close(db)) })

	var group sync.WaitGroup
	for range 3 {
		group.Go(func() { assert.NoError(t, database.Migrate(t.Context(), db)) })
	}
	group.Wait()

	require.NoError(t, database.CheckSchema(t.Context(), db))
	assert.Zero(t, dependencies.StartReplica(t, nil).CountRows(t,
		"(SELECT FROM goose_db_version GROUP BY version_id HAVING count(*) > 1) AS repeated"))
}

func TestOutdatedSchemaIsNotReady(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, nil)

	server.Exec(t, `DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)`)

	expectUnavailable(server.NewClient(t).Get("/readyz"))
}
