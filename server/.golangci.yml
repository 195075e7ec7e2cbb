version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errname
    - errorlint
    - exhaustive
    - gocritic
    - gosec
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - sloglint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
  settings:
    depguard:
      rules:
        production:
          files:
            - '${base-path}/cmd/**'
            - '${base-path}/internal/**'
            - '!$test'
          deny:
            - pkg: jumpwake/server/dev
              desc: the production binary contains no development code
            - pkg: jumpwake/server/test
              desc: the production binary contains no test code
    errcheck:
      exclude-functions:
        - fmt.Fprintf
        - fmt.Fprintln
  exclusions:
    rules:
      - linters: [errcheck]
        source: '^\s*defer .*\.Close\('
      # Running other programs is the benchmark's purpose.
      - linters: [gosec]
        path: dev/benchmark/
        text: G204

formatters:
  enable:
    - gofumpt
    - goimports
  settings:
    gofumpt:
      module-path: jumpwake/server
    goimports:
      local-prefixes:
        - jumpwake/server
