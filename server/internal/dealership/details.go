package dealership

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lotside/internal/access"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/validation"
)

// Hermes rejects some of the time zone aliases that Go accepts, so only Area/City names are stored.
var (
	timezonePattern = regexp.MustCompile(`^(UTC|(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)(/[A-Z][\w-]+)+)$`)
	timezoneAliases = map[string]string{
		"US/Eastern":  "America/New_York",
		"US/Central":  "America/Chicago",
		"US/Mountain": "America/Denver",
		"US/Arizona":  "America/Phoenix",
		"US/Pacific":  "America/Los_Angeles",
		"US/Alaska":   "America/Anchorage",
		"US/Hawaii":   "Pacific/Honolulu",
		"Etc/UTC":     "UTC",

		"America/Atka":         "America/Adak",
		"America/Fort_Wayne":   "America/Indiana/Indianapolis",
		"America/Indianapolis": "America/Indiana/Indianapolis",
		"America/Knox_IN":      "America/Indiana/Knox",
		"America/Louisville":   "America/Kentucky/Louisville",
		"America/Shiprock":     "America/Denver",
		"America/Virgin":       "America/St_Thomas",
		"Pacific/Samoa":        "Pacific/Pago_Pago",
	}
)

var (
	errInvalidTimezone = apperror.New(http.StatusUnprocessableEntity, "invalid_timezone",
		"Use a time zone name such as America/Chicago.").WithFields(apperror.Fields{"timezone": "invalid"})
	errInvalidURLTemplate = apperror.New(http.StatusUnprocessableEntity, "invalid_url_template",
		"Start the address with https:// and include {vin}, {stockNumber} or {id}.").WithFields(apperror.Fields{"vehicleUrlTemplate": "invalid"})
)

// UpdateDetails replaces a location's name, address and website fields.
func (service *Service) UpdateDetails(ctx context.Context, actor access.Actor, locationID uuid.UUID, details api.LocationDetails) (api.Location, error) {
	details = normalizeDetails(details)
	err := service.applyChange(ctx, actor, locationID, func(tx *gorm.DB) error {
		if err := validateDetails(details); err != nil {
			return err
		}
		return tx.Table("locations").Where("id = ?", locationID).Select("*").Updates(&details).Error
	})
	if err != nil {
		return api.Location{}, fmt.Errorf("update details of location %s: %w", locationID, err)
	}
	return LoadLocation(ctx, service.db, locationID)
}

func normalizeDetails(details api.LocationDetails) api.LocationDetails {
	timezone := strings.TrimSpace(details.Timezone)
	details.Timezone = cmp.Or(timezoneAliases[timezone], timezone)
	details.Name = strings.TrimSpace(details.Name)
	details.City = strings.TrimSpace(details.City)
	details.Phone = trimOptionalText(details.Phone)
	details.StreetAddress = trimOptionalText(details.StreetAddress)
	details.Region = trimOptionalText(details.Region)
	details.PostalCode = trimOptionalText(details.PostalCode)
	details.StoreCode = trimOptionalText(details.StoreCode)
	details.VehicleURLTemplate = trimOptionalText(details.VehicleURLTemplate)
	return details
}

func trimOptionalText(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

func validateDetails(details api.LocationDetails) error {
	if err := validation.ValidateStruct(details); err != nil {
		return err
	}
	switch {
	case !isValidTimezone(details.Timezone):
		return errInvalidTimezone
	case details.Latitude == nil && details.Longitude != nil:
		return apperror.Invalid("Enter the latitude too.", apperror.Fields{"latitude": "required"})
	case details.Latitude != nil && details.Longitude == nil:
		return apperror.Invalid("Enter the longitude too.", apperror.Fields{"longitude": "required"})
	case details.VehicleURLTemplate != nil && !isValidURLTemplate(*details.VehicleURLTemplate):
		return errInvalidURLTemplate
	default:
		return nil
	}
}

func isValidTimezone(name string) bool {
	if !timezonePattern.MatchString(name) {
		return false
	}
	_, err := time.LoadLocation(name)
	return err == nil
}
