package test

import (
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

// This test is not parallel, because the allocation counter belongs to the whole process.
func TestDeeplyNestedBodyAllocatesLittle(t *testing.T) {
	user := createOwner(t)
	nestedArray := strings.Repeat("[", 9000) + strings.Repeat("]", 9000)
	for _, call := range listJSONCalls(user) {
		fields := listFields(call.body.(object))
		for index := range fields {
			fields[index].source = nestedArray
		}
		var before, after runtime.MemStats

		runtime.ReadMemStats(&before)
		response := user.Send(call.method, call.path, encodeFields(fields))
		runtime.ReadMemStats(&after)

		requireNoServerError(t, response, call.path)
		assert.Less(t, int(after.TotalAlloc-before.TotalAlloc)>>20, 64, "MiB allocated by %s %s", call.method, call.path)
	}
}
