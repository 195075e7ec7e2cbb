// Package migrations holds the versioned SQL schema, in goose format.
package migrations

import "embed"

// Files contains every migration.
//
//go:embed *.sql
var Files embed.FS
