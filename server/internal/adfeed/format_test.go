package adfeed_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lotside/internal/adfeed"
	"lotside/internal/api"
	"lotside/internal/money"
)

func TestGoogleFeedRow(t *testing.T) {
	expected := map[string]string{
		"id": "00000000-0000-4000-8000-000000000001", "VIN": "2T3W1RFV5MW000001", "store_code": "AUS1",
		"title":       "2021 Toyota RAV4 XLE",
		"description": `One owner, "like new". New tires.`,
		"link":        "https://example.com/car", "link_template": "https://example.com/car?store={store_code}",
		"image_link":            "https://example.com/0.jpg",
		"additional_image_link": "https://example.com/1.jpg,https://example.com/2.jpg",
		"price":                 "27677.50 USD", "vehicle_msrp": "31000.00 USD",
		"condition": "Used", "certified_pre-owned": "yes",
		"brand": "Toyota", "model": "RAV4", "year": "2021", "trim": "XLE", "mileage": "38210 Miles",
		"color": "White", "body_style": "suv",
		"vehicle_fulfillment(option:store_code)": "in_store:AUS1", "google_product_category": "916",
	}

	require.Equal(t, expected, writeRow(t, adfeed.Google, buildListing()))
}

func TestMetaFeedRow(t *testing.T) {
	expected := map[string]string{
		"vehicle_id": "00000000-0000-4000-8000-000000000001", "stock_number": "U1042", "vin": "2T3W1RFV5MW000001",
		"title": "2021 Toyota RAV4 XLE", "description": `One owner, "like new". New tires.`,
		"url": "https://example.com/car", "make": "Toyota", "model": "RAV4", "year": "2021",
		"mileage.value": "38210", "mileage.unit": "MI", "price": "27677.50 USD",
		"state_of_vehicle": "CPO", "availability": "AVAILABLE", "exterior_color": "White",
		"body_style": "SUV", "transmission": "AUTOMATIC", "fuel_type": "GASOLINE",
		"dealer_name": "Northgate Motors", "latitude": "30.2672", "longitude": "-97.7431",
		"address":      `{"addr1":"100 Main St","city":"Austin","country":"US","postal_code":"78701","region":"TX"}`,
		"image[0].url": "https://example.com/0.jpg", "image[1].url": "https://example.com/1.jpg",
		"image[2].url": "https://example.com/2.jpg",
	}

	require.Equal(t, expected, writeRow(t, adfeed.Meta, buildListing()))
}

func TestFeedOmitsListingWithoutColor(t *testing.T) {
	listing := buildListing()
	listing.ExtColor = new(" ")

	require.Empty(t, writeRow(t, adfeed.Google, listing))
	require.Empty(t, writeRow(t, adfeed.Meta, listing))
}

func TestGetStatusNamesMissingLocationFields(t *testing.T) {
	require.Equal(t, []string{"storeCode"}, adfeed.Google.GetStatus(api.Location{}, buildListing()).MissingLocationFields)
	require.Equal(t, []string{"latitude", "longitude", "postalCode", "region", "streetAddress"},
		adfeed.Meta.GetStatus(api.Location{}, buildListing()).MissingLocationFields)
}

func TestFeedEscapesFormulaInText(t *testing.T) {
	listing := buildListing()
	listing.Description = new("=1+1")

	require.Equal(t, "'=1+1", writeRow(t, adfeed.Meta, listing)["description"])
}

func TestFeedDropsLeadingListMarkerOfDescription(t *testing.T) {
	listing := buildListing()
	listing.Description = new("- One owner\n- Two keys")

	require.Equal(t, "One owner - Two keys", writeRow(t, adfeed.Meta, listing)["description"])
}

func TestFeedDescribesListingWithoutDescription(t *testing.T) {
	listing := buildListing()
	listing.Description = nil

	require.Equal(t, "2021 Toyota RAV4 XLE for sale at Northgate Motors in Austin.", writeRow(t, adfeed.Meta, listing)["description"])
}

func TestFeedTruncatesDescriptionTo5000Characters(t *testing.T) {
	listing := buildListing()
	listing.Description = new(strings.Repeat("é", 6000))

	require.Equal(t, strings.Repeat("é", 5000), writeRow(t, adfeed.Google, listing)["description"])
}

func TestGoogleFeedHasAtMostTenAdditionalImages(t *testing.T) {
	listing := buildListing()
	listing.Photos = buildPhotos(60)

	require.Len(t, strings.Split(writeRow(t, adfeed.Google, listing)["additional_image_link"], ","), 10)
}

func TestGoogleLinkTemplateKeepsQueryAndFragment(t *testing.T) {
	listing := buildListing()
	listing.URL = "https://example.com/car?vin=1#photos"

	require.Equal(t, "https://example.com/car?vin=1&store={store_code}#photos", writeRow(t, adfeed.Google, listing)["link_template"])
}

func TestMetaFeedClassifiesBody(t *testing.T) {
	for body, expected := range map[string]string{
		"4D Sport Utility": "SUV", "4dr Car": "SEDAN", "Sedan/Saloon": "SEDAN", "Mini-van, Passenger": "MINIVAN",
		"Cargo Van": "VAN", "Crew Cab Pickup": "TRUCK", "4D SuperCrew": "TRUCK", "Cabriolet": "CONVERTIBLE",
		"Sport Utility Truck (SUT)": "TRUCK", "WAGON": "WAGON", "Bus": "OTHER", "": "OTHER",
	} {
		listing := buildListing()
		listing.Body = &body
		require.Equal(t, expected, writeRow(t, adfeed.Meta, listing)["body_style"], body)
	}
}

func TestMetaFeedClassifiesTransmission(t *testing.T) {
	for transmission, expected := range map[string]string{
		"6-speed manual": "MANUAL", "Automated manual": "AUTOMATIC", "CVT": "AUTOMATIC", "5 Spd M/T": "MANUAL", "Other": "",
	} {
		listing := buildListing()
		listing.Transmission = &transmission
		require.Equal(t, expected, writeRow(t, adfeed.Meta, listing)["transmission"], transmission)
	}
}

func TestMetaFeedClassifiesFuel(t *testing.T) {
	for fuel, expected := range map[string]string{
		"Gasoline Fuel": "GASOLINE", "Plug-in hybrid": "PLUGIN_HYBRID", "Gas/Electric Hybrid": "HYBRID",
		"Flex Fuel": "FLEX", "Diesel": "DIESEL", "Electric": "ELECTRIC", "Compressed Natural Gas": "OTHER", "": "",
	} {
		listing := buildListing()
		listing.Fuel = &fuel
		require.Equal(t, expected, writeRow(t, adfeed.Meta, listing)["fuel_type"], fuel)
	}
}

// writeRow returns the non-empty cells of listing's line, by column name.
func writeRow(t *testing.T, format adfeed.Format, listing api.Listing) map[string]string {
	t.Helper()
	var output bytes.Buffer
	require.NoError(t, format.WriteHeader(&output))
	require.NoError(t, format.WriteRows(&output, buildLocation(), []api.Listing{listing}))
	records, err := csv.NewReader(&output).ReadAll()
	require.NoError(t, err)
	cellsByName := map[string]string{}
	for _, record := range records[1:] {
		for index, cell := range record {
			if cell != "" {
				cellsByName[records[0][index]] = cell
			}
		}
	}
	return cellsByName
}

func buildLocation() api.Location {
	return api.Location{LocationDetails: api.LocationDetails{
		Name: "Northgate Motors", City: "Austin", StreetAddress: new("100 Main St"), Region: new("TX"),
		PostalCode: new("78701"), StoreCode: new("AUS1"), Latitude: new(30.2672), Longitude: new(-97.7431),
	}}
}

func buildListing() api.Listing {
	return api.Listing{
		ID: uuid.MustParse("00000000-0000-4000-8000-000000000001"), VIN: "2T3W1RFV5MW000001", StockNumber: "U1042",
		Title: "2021 Toyota RAV4 XLE", Year: 2021, Make: "Toyota", Model: "RAV4", Trim: new("XLE"), Mileage: 38210,
		Condition: api.ConditionCertified, Body: new("SUV"), Transmission: new("8-speed automatic"), Fuel: new("Gasoline"),
		ExtColor: new("White"), Description: new("One owner, \"like new\".\r\nNew tires."),
		TotalPrice: 27677_50, MSRP: new(money.Cents(31000_00)), URL: "https://example.com/car", Photos: buildPhotos(3),
	}
}

func buildPhotos(photoCount int) []api.ListingPhoto {
	photos := make([]api.ListingPhoto, photoCount)
	for index := range photos {
		photos[index].URL = fmt.Sprintf("https://example.com/%d.jpg", index)
	}
	return photos
}
