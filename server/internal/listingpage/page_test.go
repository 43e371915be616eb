package listingpage_test

import (
	"encoding/json"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"lotside/internal/api"
	"lotside/internal/calendar"
	"lotside/internal/listingpage"
	"lotside/internal/money"
)

const markup = `"></title></script><b id="injected">`

func TestVehiclePageItemizesTotalPrice(t *testing.T) {
	text := stripTags(renderVehicle(t, buildVehicleView()))

	require.Contains(t, text, "List price $25,000 Special savings −$1,000 Doc fee +$227.50 Total price $24,227.50")
}

func TestVehiclePageShowsLastDayOfSpecial(t *testing.T) {
	require.Contains(t, renderVehicle(t, buildVehicleView()), "Special through March 31, 2027")
}

func TestVehiclePageDialsPhoneWithoutPunctuationOrExtension(t *testing.T) {
	view := buildVehicleView()
	view.Location.Phone = new("(512) 555-0100 ext. 12")

	require.Contains(t, renderVehicle(t, view), `href="tel:5125550100"`)
}

func TestVehiclePageHasOpenGraphTags(t *testing.T) {
	html := renderVehicle(t, buildVehicleView())

	require.Contains(t, html, `<meta property="og:title" content="2021 Honda Civic EX">`)
	require.Contains(t, html, `<meta property="og:description" content="Used, 38,210 miles, $24,227.50 at Example Motors in Austin.">`)
	require.Contains(t, html, `<meta property="og:image" content="https://lotside.example.com/media/photos/1.jpg">`)
}

func TestVehiclePageHasStructuredData(t *testing.T) {
	expected := `{
		"@context": "https://schema.org", "@type": "Car", "name": "2021 Honda Civic EX",
		"url": "https://lotside.example.com/listings/1/2", "vehicleIdentificationNumber": "1HGCM82633A004352",
		"sku": "U1042", "vehicleModelDate": "2021", "brand": {"@type": "Brand", "name": "Honda"}, "model": "Civic",
		"vehicleConfiguration": "EX", "color": "Blue", "bodyType": "Sedan", "fuelType": "Gasoline",
		"mileageFromOdometer": {"@type": "QuantitativeValue", "value": 38210, "unitCode": "SMI"},
		"itemCondition": "https://schema.org/UsedCondition", "image": ["https://lotside.example.com/media/photos/1.jpg"],
		"offers": {
			"@type": "Offer", "price": 24227.5, "priceCurrency": "USD", "priceValidUntil": "2027-03-31",
			"availability": "https://schema.org/InStock",
			"seller": {
				"@type": "AutoDealer", "name": "Example Motors",
				"address": {"@type": "PostalAddress", "addressLocality": "Austin", "addressCountry": "US"}
			}
		}
	}`

	require.JSONEq(t, expected, extractStructuredData(renderVehicle(t, buildVehicleView())))
}

func TestVehiclePageLoadsOnlyFromItsOwnOrigin(t *testing.T) {
	require.NotRegexp(t, `(src|"stylesheet" href)="(//|[^/])`, renderVehicle(t, buildVehicleView()))
}

func TestVehiclePageShowsMarkupAsText(t *testing.T) {
	view := buildVehicleView()
	view.Location.Name, view.Location.Phone = markup, new(markup)
	view.Listing.Title, view.Listing.StockNumber = markup, markup
	view.Listing.Description, view.Listing.Disclaimers = new(markup), []string{markup}

	html := renderVehicle(t, view)

	require.NotContains(t, html, "<b id=")
	require.Contains(t, html, `<p class="multiline">&#34;&gt;&lt;/title&gt;&lt;/script&gt;&lt;b id=&#34;injected&#34;&gt;</p>`)
}

func TestStructuredDataKeepsMarkupInsideItsString(t *testing.T) {
	view := buildVehicleView()
	view.Listing.Description = new(markup)

	var actual struct{ Description string }
	require.NoError(t, json.Unmarshal([]byte(extractStructuredData(renderVehicle(t, view))), &actual))

	require.Equal(t, markup, actual.Description)
}

func TestLocationPageShowsMarkupInQueryAsText(t *testing.T) {
	page, err := listingpage.RenderLocation(listingpage.LocationView{
		Query: markup, Cursor: "previous", Listings: api.ListingPage{NextCursor: new("next")},
	})

	require.NoError(t, err)
	require.NotContains(t, string(page.HTML), "<b id=")
}

func buildVehicleView() listingpage.VehicleView {
	return listingpage.VehicleView{
		Location: api.PublicLocation{Name: "Example Motors", City: "Austin"},
		Listing: api.Listing{
			Title: "2021 Honda Civic EX", Year: 2021, Make: "Honda", Model: "Civic", Trim: new("EX"), Mileage: 38210,
			VIN: "1HGCM82633A004352", StockNumber: "U1042", Condition: api.ConditionUsed,
			ExtColor: new("Blue"), Body: new("Sedan"), Fuel: new("Gasoline"),
			ListPrice: 25_000_00, Price: 24_000_00, DocFee: 227_50, TotalPrice: 24_227_50,
			SpecialPrice: new(money.Cents(24_000_00)), SpecialEnd: new(calendar.Date("2027-03-31")),
			URL:    "https://lotside.example.com/listings/1/2",
			Photos: []api.ListingPhoto{{URL: "https://lotside.example.com/media/photos/1.jpg"}},
		},
	}
}

func renderVehicle(t *testing.T, view listingpage.VehicleView) string {
	t.Helper()
	page, err := listingpage.RenderVehicle(view)
	require.NoError(t, err)
	return string(page.HTML)
}

func stripTags(html string) string {
	return regexp.MustCompile(`(\s*<[^>]*>\s*)+`).ReplaceAllString(html, " ")
}

func extractStructuredData(html string) string {
	return regexp.MustCompile(`<script type="application/ld\+json">(.*?)</script>`).FindStringSubmatch(html)[1]
}
