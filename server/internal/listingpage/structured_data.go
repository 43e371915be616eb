package listingpage

import (
	"strconv"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/money"
)

// These are the schema.org types of a vehicle page's JSON-LD.

type car struct {
	Context       string            `json:"@context"`
	Type          string            `json:"@type"`
	Name          string            `json:"name"`
	URL           string            `json:"url"`
	Description   *string           `json:"description,omitempty"`
	VIN           string            `json:"vehicleIdentificationNumber"`
	SKU           string            `json:"sku"`
	ModelDate     string            `json:"vehicleModelDate"`
	Brand         brand             `json:"brand"`
	Model         string            `json:"model"`
	Configuration *string           `json:"vehicleConfiguration,omitempty"`
	Mileage       quantitativeValue `json:"mileageFromOdometer"`
	Color         *string           `json:"color,omitempty"`
	BodyType      *string           `json:"bodyType,omitempty"`
	FuelType      *string           `json:"fuelType,omitempty"`
	ItemCondition string            `json:"itemCondition"`
	ImageURLs     []string          `json:"image"`
	Offer         offer             `json:"offers"`
}

type brand struct {
	Type string `json:"@type"`
	Name string `json:"name"`
}

type quantitativeValue struct {
	Type     string `json:"@type"`
	Value    int    `json:"value"`
	UnitCode string `json:"unitCode"`
}

type offer struct {
	Type            string         `json:"@type"`
	Price           money.Cents    `json:"price"`
	PriceCurrency   string         `json:"priceCurrency"`
	PriceValidUntil *calendar.Date `json:"priceValidUntil,omitempty"`
	Availability    string         `json:"availability"`
	Seller          autoDealer     `json:"seller"`
}

type autoDealer struct {
	Type      string        `json:"@type"`
	Name      string        `json:"name"`
	Telephone *string       `json:"telephone,omitempty"`
	Address   postalAddress `json:"address"`
}

type postalAddress struct {
	Type          string  `json:"@type"`
	StreetAddress *string `json:"streetAddress,omitempty"`
	Locality      string  `json:"addressLocality"`
	Region        *string `json:"addressRegion,omitempty"`
	PostalCode    *string `json:"postalCode,omitempty"`
	Country       string  `json:"addressCountry"`
}

func buildStructuredData(view VehicleView) car {
	listing := view.Listing
	itemCondition := "https://schema.org/UsedCondition"
	if listing.Condition == api.ConditionNew {
		itemCondition = "https://schema.org/NewCondition"
	}
	imageURLs := make([]string, len(listing.Photos))
	for index, photo := range listing.Photos {
		imageURLs[index] = photo.URL
	}
	return car{
		Context:       "https://schema.org",
		Type:          "Car",
		Name:          listing.Title,
		URL:           listing.URL,
		Description:   listing.Description,
		VIN:           listing.VIN,
		SKU:           listing.StockNumber,
		ModelDate:     strconv.Itoa(listing.Year),
		Brand:         brand{Type: "Brand", Name: listing.Make},
		Model:         listing.Model,
		Configuration: listing.Trim,
		Mileage:       quantitativeValue{Type: "QuantitativeValue", Value: listing.Mileage, UnitCode: "SMI"},
		Color:         listing.ExtColor,
		BodyType:      listing.Body,
		FuelType:      listing.Fuel,
		ItemCondition: itemCondition,
		ImageURLs:     imageURLs,
		Offer: offer{
			Type:            "Offer",
			Price:           listing.TotalPrice,
			PriceCurrency:   "USD",
			PriceValidUntil: listing.SpecialEnd,
			Availability:    "https://schema.org/InStock",
			Seller:          buildSeller(view.Location),
		},
	}
}

func buildSeller(location api.PublicLocation) autoDealer {
	return autoDealer{
		Type:      "AutoDealer",
		Name:      location.Name,
		Telephone: location.Phone,
		Address: postalAddress{
			Type:          "PostalAddress",
			StreetAddress: location.StreetAddress,
			Locality:      location.City,
			Region:        location.Region,
			PostalCode:    location.PostalCode,
			Country:       "US",
		},
	}
}
