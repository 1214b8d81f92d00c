// Package api holds the OpenAPI document and the types and Gin bindings generated from it.
package api

import (
	_ "embed"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool -modfile=../tools/go.mod oapi-codegen -config codegen.yaml openapi.yaml

//go:embed openapi.yaml
var document []byte

// LoadDocument parses the embedded OpenAPI document.
func LoadDocument() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(document)
}
