package: api
output: api.gen.go
generate:
  models: true
  echo-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  prefer-skip-optional-pointer: true
  # No operation refers to the WebSocket message schemas.
  skip-prune: true
