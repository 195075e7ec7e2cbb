package localenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// Without a host and user, pgx connects as psql does: through the local
	// socket if there is one, as the operating system user, honouring PG* variables.
	defaultDatabaseURL = "postgres:///postgres"
	connectTimeout     = 30 * time.Second

	sqlStateDuplicateDatabase = "42P04"
)

// GenerateName returns a unique name for a database or a Redis key prefix.
func GenerateName(prefix string) string {
	return prefix + "_" + strings.ToLower(rand.Text())
}

// CreateDatabase creates a database on the server of DATABASE_URL, unless it
// exists, and returns its URL.
func CreateDatabase(ctx context.Context, name string) (string, error) {
	databaseURL, err := url.Parse(getAdminURL())
	// A dbname parameter would override the path that selects the new database.
	if err != nil || !strings.HasPrefix(databaseURL.Scheme, "postgres") || databaseURL.Query().Has("dbname") {
		return "", errors.New("DATABASE_URL must be a PostgreSQL URL of the form postgres://user:password@host:port/database")
	}
	conn, err := connectAsAdmin(ctx)
	if err != nil {
		return "", err
	}
	defer conn.Close(ctx)

	_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	if err != nil && !isDuplicateDatabase(err) {
		return "", fmt.Errorf("cannot create PostgreSQL database %s; the role needs CREATEDB (%w)", name, err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

// DropDatabase removes a database whose connections are closed.
func DropDatabase(ctx context.Context, name string) error {
	conn, err := connectAsAdmin(ctx)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)

	_, err = conn.Exec(ctx, "DROP DATABASE "+pgx.Identifier{name}.Sanitize())
	return err
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)
}

func connectAsAdmin(ctx context.Context) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	conn, err := pgx.Connect(ctx, getAdminURL())
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return nil, fmt.Errorf("cannot log in to PostgreSQL; run `sudo -u postgres createuser --createdb $USER` or set DATABASE_URL (%w)", pgErr)
	}
	if err != nil {
		return nil, fmt.Errorf("cannot reach PostgreSQL; start it or set DATABASE_URL (%w)", err)
	}
	return conn, nil
}

func isDuplicateDatabase(err error) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.Code == sqlStateDuplicateDatabase
}
