package inventory

import (
	"cmp"
	"encoding/json"
	"fmt"
	"reflect"
	"slices"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/database"
	"lotside/internal/validation"
)

const dealerCostFieldName = "dealerCost"

// The fields of api.VehicleFields are found by reflection, so that openapi.yaml is their only list.
var (
	fieldsType = reflect.TypeFor[api.VehicleFields]()
	// fieldNames holds each field's JSON name at the field's index.
	fieldNames = listFieldNames()
)

func listFieldNames() []string {
	var names []string
	for field := range fieldsType.Fields() {
		names = append(names, validation.GetJSONName(field))
	}
	return names
}

// applyPatch returns fields with each value that patch names replaced.
func applyPatch(fields api.VehicleFields, patch api.VehiclePatch) (api.VehicleFields, error) {
	encoded, err := json.Marshal(patch)
	if err != nil {
		return fields, fmt.Errorf("encode patch: %w", err)
	}
	var newValues api.VehicleFields
	if err := validation.DecodeJSON(encoded, &newValues); err != nil {
		return fields, err
	}
	target, source := reflect.ValueOf(&fields).Elem(), reflect.ValueOf(newValues)
	for name := range patch {
		// encoding/json accepts a name in any letter case, which a permission check would miss.
		index := slices.Index(fieldNames, name)
		if index < 0 {
			return fields, apperror.Malformed(fmt.Sprintf("The patch has an unknown field, %q.", name))
		}
		target.Field(index).Set(source.Field(index))
	}
	return fields, nil
}

// NormalizeFields trims text, clears blank text and drops repeated disclaimers.
func NormalizeFields(fields api.VehicleFields) api.VehicleFields {
	values := reflect.ValueOf(&fields).Elem()
	for index := range fieldNames {
		if text, isText := reflect.TypeAssert[**string](values.Field(index).Addr()); isText {
			*text = trimText(*text)
		}
	}
	fields.StockNumber = strings.TrimSpace(fields.StockNumber)

	uniqueIDs := database.UUIDList{}
	isListed := map[uuid.UUID]bool{}
	for _, id := range fields.DisclaimerIDs {
		if !isListed[id] {
			uniqueIDs = append(uniqueIDs, id)
			isListed[id] = true
		}
	}
	fields.DisclaimerIDs = uniqueIDs
	return fields
}

func trimText(text *string) *string {
	trimmed := strings.TrimSpace(getValueOr(text, ""))
	if trimmed == "" {
		return nil
	}
	return &trimmed
}

// DiffFields lists the fields whose values differ.
func DiffFields(before, after api.VehicleFields) []api.FieldChange {
	changes := []api.FieldChange{}
	oldValues, newValues := reflect.ValueOf(before), reflect.ValueOf(after)
	for index, name := range fieldNames {
		oldValue, newValue := oldValues.Field(index), newValues.Field(index)
		areEmptyLists := oldValue.Kind() == reflect.Slice && oldValue.Len() == 0 && newValue.Len() == 0
		if !areEmptyLists && !reflect.DeepEqual(oldValue.Interface(), newValue.Interface()) {
			changes = append(changes, api.FieldChange{FieldName: name, OldValue: encodeField(oldValue), NewValue: encodeField(newValue)})
		}
	}
	return changes
}

func encodeField(value reflect.Value) json.RawMessage {
	// Marshal cannot fail for text, integers and UUIDs.
	encoded, _ := json.Marshal(value.Interface())
	return encoded
}

// FillDecodedFields sets each empty field to its decoded value.
func FillDecodedFields(fields api.VehicleFields, decoded api.DecodedVIN) api.VehicleFields {
	fields.Year = cmp.Or(fields.Year, decoded.Year)
	fields.Make = cmp.Or(fields.Make, decoded.Make)
	fields.Model = cmp.Or(fields.Model, decoded.Model)
	fields.Trim = cmp.Or(fields.Trim, decoded.Trim)
	fields.Body = cmp.Or(fields.Body, decoded.Body)
	fields.Engine = cmp.Or(fields.Engine, decoded.Engine)
	fields.Drivetrain = cmp.Or(fields.Drivetrain, decoded.Drivetrain)
	fields.Transmission = cmp.Or(fields.Transmission, decoded.Transmission)
	fields.Fuel = cmp.Or(fields.Fuel, decoded.Fuel)
	return fields
}

// FormatTitle joins those of year, make, model and trim that are set, as in "2021 Honda Civic EX".
func FormatTitle(fields api.VehicleFields) string {
	var words []string
	if fields.Year != nil {
		words = append(words, strconv.Itoa(*fields.Year))
	}
	for _, text := range []*string{fields.Make, fields.Model, fields.Trim} {
		if text != nil {
			words = append(words, *text)
		}
	}
	return strings.Join(words, " ")
}

func redactVehicle(vehicle api.Vehicle, role api.Role) api.Vehicle {
	vehicle.VehicleFields = access.RedactFields(vehicle.VehicleFields, role)
	return vehicle
}

func redactFieldChanges(changes []api.FieldChange, role api.Role) []api.FieldChange {
	return slices.DeleteFunc(slices.Clone(changes), func(change api.FieldChange) bool {
		return change.FieldName == dealerCostFieldName && !access.CanSeeDealerCost(role)
	})
}
