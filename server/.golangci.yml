version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocognit
    - gocritic
    - misspell
    - modernize
    - nilerr
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    gocognit:
      min-complexity: 25
    misspell:
      locale: US
    depguard:
      rules:
        subjects-do-not-know-http:
          files:
            - '**/internal/**'
            - '!**/internal/api/**'
            - '!**/internal/application/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/testutil/**'
            - '!$test'
          deny:
            - pkg: lotside/internal/httpapi
              desc: imports point from cmd to httpapi to the subject packages
            - pkg: lotside/internal/application
              desc: imports point from cmd to httpapi to the subject packages
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi handles requests
        handlers-do-not-query:
          files: ['**/internal/httpapi/**', '**/cmd/lotside/**', '!$test']
          deny:
            - pkg: gorm.io/gorm
              desc: queries belong in a service
        database-knows-no-subject:
          files: ['**/internal/database/**', '!$test']
          deny:
            - pkg: lotside/internal
              desc: database is the lowest layer
        no-test-code-in-the-binary:
          files: ['**/internal/**', '**/cmd/lotside/**', '!**/internal/testutil/**', '!$test']
          deny:
            - pkg: lotside/internal/testutil
              desc: only tests use fixtures
formatters:
  enable:
    - gofmt
    - goimports
  settings:
    goimports:
      local-prefixes: [lotside]
