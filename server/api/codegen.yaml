package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  response-type-suffix: Response
  # PushEvent and EventStreamCredentials belong to the WebSocket, so no operation refers to them.
  skip-prune: true
