package importer

import (
	"cmp"
	"errors"
	"maps"
	"slices"

	"lotside/internal/api"
	"lotside/internal/apperror"
)

// messagesByCode words the field error codes of inventory's rules for a row of a file.
var messagesByCode = map[string]string{
	"duplicate":            "Another vehicle already has this.",
	"too_long":             "This text is too long.",
	"out_of_range":         "This value is too small or too large.",
	"not_below_list_price": "The special price must be below the list price.",
	"required_for_special": "A special price needs a list price and a disclaimer.",
	"before_start":         "The special ends before it starts.",
	"unknown_disclaimer":   "One of the disclaimers no longer exists.",
}

// recordRefusal turns plan into an error row if err is an apperror.Error. It returns any other error.
func (plan *rowPlan) recordRefusal(err error, columns []api.ImportColumn) error {
	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	if !isRefusal {
		return err
	}
	plan.Action, plan.ChangedFieldNames, plan.photoURLs = api.ImportActionError, []string{}, nil
	codesByField := refusal.Body.Fields
	if len(codesByField) == 0 {
		codesByField = apperror.Fields{"": refusal.Body.Code}
	}
	for _, fieldName := range slices.Sorted(maps.Keys(codesByField)) {
		code := codesByField[fieldName]
		plan.Errors = append(plan.Errors, api.ImportError{
			RowNumber: plan.RowNumber,
			Column:    findHeader(columns, fieldName),
			Code:      code,
			Message:   cmp.Or(messagesByCode[code], refusal.Body.Message),
		})
	}
	return nil
}

// findHeader returns nil if no column supplies fieldName.
func findHeader(columns []api.ImportColumn, fieldName string) *string {
	for _, column := range columns {
		if column.FieldName != nil && *column.FieldName == fieldName {
			return &column.Header
		}
	}
	return nil
}
