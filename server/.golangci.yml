version: "2"
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - revive
    - rowserrcheck
    - sloglint
    - unconvert
    - unparam
  settings:
    depguard:
      rules:
        production:
          files: ["**/api/*.go", "**/cmd/**", "**/internal/**", "**/migrations/*.go"]
          deny:
            - { pkg: salkim/server/dev, desc: fakes and sample data belong to the dev entry }
            - { pkg: github.com/alicebob/miniredis, desc: fakes belong to the dev entry }
            - { pkg: github.com/emersion/go-smtp, desc: fakes belong to the dev entry }
            - { pkg: github.com/johannesboyne/gofakes3, desc: fakes belong to the dev entry }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [salkim/server]
