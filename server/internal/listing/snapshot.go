package listing

import (
	"slices"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/dealership"
	"lotside/internal/inventory"
	"lotside/internal/listingpage"
)

// Snapshot is everything besides a vehicle and its photos that a listing depends on.
type Snapshot struct {
	PublicURL string        `json:"publicUrl"`
	Location  api.Location  `json:"location"`
	LocalDate calendar.Date `json:"localDate"`
}

// BuildPublicLocation copies the location's public fields.
func (snapshot Snapshot) BuildPublicLocation() api.PublicLocation {
	location := snapshot.Location
	return api.PublicLocation{
		ID:              location.ID,
		Name:            location.Name,
		StreetAddress:   location.StreetAddress,
		City:            location.City,
		Region:          location.Region,
		PostalCode:      location.PostalCode,
		Phone:           location.Phone,
		Timezone:        location.Timezone,
		TaxRatePct:      location.TaxRatePct,
		FinanceSettings: location.FinanceSettings,
	}
}

// BuildListing copies the public fields of vehicle. The vehicle must be published, which
// guarantees its year, make, model, mileage and list price.
func (snapshot Snapshot) BuildListing(vehicle api.Vehicle, photos []api.Photo) api.Listing {
	listing := api.Listing{
		ID:           vehicle.ID,
		URL:          snapshot.buildVehicleURL(vehicle),
		VIN:          vehicle.VIN,
		StockNumber:  vehicle.StockNumber,
		Title:        inventory.FormatTitle(vehicle.VehicleFields),
		Year:         *vehicle.Year,
		Make:         *vehicle.Make,
		Model:        *vehicle.Model,
		Trim:         vehicle.Trim,
		Body:         vehicle.Body,
		Engine:       vehicle.Engine,
		Drivetrain:   vehicle.Drivetrain,
		Transmission: vehicle.Transmission,
		Fuel:         vehicle.Fuel,
		ExtColor:     vehicle.ExtColor,
		IntColor:     vehicle.IntColor,
		Mileage:      *vehicle.Mileage,
		Condition:    vehicle.Condition,
		Description:  vehicle.Description,
		MSRP:         vehicle.MSRP,
		ListPrice:    *vehicle.ListPrice,
		Price:        *vehicle.ListPrice,
		DocFee:       snapshot.Location.FinanceSettings.DocFee,
		Disclaimers:  snapshot.listDisclaimerTexts(vehicle),
		Photos:       snapshot.buildPhotos(photos),
		PublishedAt:  vehicle.PublishedAt.UTC(),
	}
	if isSpecialActive(vehicle.VehicleFields, snapshot.LocalDate) {
		listing.Price = *vehicle.SpecialPrice
		listing.SpecialPrice = vehicle.SpecialPrice
		listing.SpecialEnd = vehicle.SpecialEnd
	}
	listing.TotalPrice = listing.Price + listing.DocFee
	return listing
}

func isSpecialActive(fields api.VehicleFields, localDate calendar.Date) bool {
	hasStarted := fields.SpecialStart == nil || *fields.SpecialStart <= localDate
	hasEnded := fields.SpecialEnd != nil && *fields.SpecialEnd < localDate
	return fields.SpecialPrice != nil && hasStarted && !hasEnded
}

// buildVehicleURL prefers the dealer's own page to the one that this server renders.
func (snapshot Snapshot) buildVehicleURL(vehicle api.Vehicle) string {
	if snapshot.Location.VehicleURLTemplate == nil {
		return snapshot.PublicURL + listingpage.GetVehiclePath(vehicle.LocationID, vehicle.ID)
	}
	return dealership.ExpandURLTemplate(*snapshot.Location.VehicleURLTemplate, vehicle)
}

func (snapshot Snapshot) listDisclaimerTexts(vehicle api.Vehicle) []string {
	texts := []string{}
	for _, disclaimer := range snapshot.Location.Disclaimers {
		if slices.Contains(vehicle.DisclaimerIDs, disclaimer.ID) {
			texts = append(texts, disclaimer.Text)
		}
	}
	if vehicle.DisclaimerText != nil {
		texts = append(texts, *vehicle.DisclaimerText)
	}
	return texts
}

func (snapshot Snapshot) buildPhotos(photos []api.Photo) []api.ListingPhoto {
	listingPhotos := make([]api.ListingPhoto, len(photos))
	for index, photo := range photos {
		listingPhotos[index] = api.ListingPhoto{
			URL:          snapshot.PublicURL + photo.URL,
			ThumbnailURL: snapshot.PublicURL + photo.ThumbnailURL,
			Width:        photo.Width,
			Height:       photo.Height,
		}
	}
	return listingPhotos
}
