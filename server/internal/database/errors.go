package database

import (
	"database/sql/driver"
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

const (
	uniqueViolationCode       = "23505"
	operatorInterventionClass = "57"
)

// IsUniqueViolation reports whether err comes from the unique index or constraint constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == uniqueViolationCode && serverError.ConstraintName == constraintName
}

// IsUnavailable reports whether err means that PostgreSQL is unreachable or restarting.
func IsUnavailable(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return strings.HasPrefix(serverError.Code, operatorInterventionClass)
	}
	return errors.Is(err, driver.ErrBadConn)
}
