// Package listingpage renders the public pages of a dealer who has no website integration.
package listingpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"path"

	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/apperror"
)

// ContentType is the media type of a Page.
const ContentType = "text/html; charset=utf-8"

// ContentSecurityPolicy allows nothing inline and nothing from another host. It leaves framing
// open, so that a dealer can embed the pages.
const ContentSecurityPolicy = "default-src 'none'; img-src 'self'; style-src 'self'; script-src 'self'; " +
	"connect-src 'self'; form-action 'self'; base-uri 'none'"

//go:embed assets templates
var files embed.FS

var (
	locationTemplate    = mustParseTemplate("location.gohtml")
	vehicleTemplate     = mustParseTemplate("vehicle.gohtml")
	unavailableTemplate = mustParseTemplate("unavailable.gohtml")
	errorTemplate       = mustParseTemplate("error.gohtml")
)

// Page is an HTML document with its HTTP status.
type Page struct {
	Status int
	HTML   []byte
}

// LocationView is one page of a location's listings.
type LocationView struct {
	Location api.PublicLocation
	Listings api.ListingPage
	// Query and Cursor selected Listings.
	Query, Cursor string
	// PageURL is the absolute address of the first page.
	PageURL string
}

// VehicleView is one listing.
type VehicleView struct {
	Location api.PublicLocation
	Listing  api.Listing
}

// UnavailableView stands for a vehicle that is not published, and says nothing about it.
type UnavailableView struct {
	Location      api.PublicLocation
	WasPublished  bool
	OtherListings []api.Listing
}

type errorView struct {
	// Location is nil, so the layout has no header or footer.
	Location    *api.PublicLocation
	IsTemporary bool
}

// RenderLocation renders a location's page.
func RenderLocation(view LocationView) (Page, error) {
	return renderPage(http.StatusOK, locationTemplate, view)
}

// RenderVehicle renders a published vehicle's page.
func RenderVehicle(view VehicleView) (Page, error) {
	return renderPage(http.StatusOK, vehicleTemplate, view)
}

// RenderUnavailable renders a 410 for a vehicle that was published, and otherwise a 404.
func RenderUnavailable(view UnavailableView) (Page, error) {
	if view.WasPublished {
		return renderPage(http.StatusGone, unavailableTemplate, view)
	}
	return renderPage(http.StatusNotFound, unavailableTemplate, view)
}

// RenderError renders the page for a request that failed with the HTTP status.
func RenderError(status int) (Page, error) {
	isTemporary := status == http.StatusTooManyRequests || status >= http.StatusInternalServerError
	return renderPage(status, errorTemplate, errorView{IsTemporary: isTemporary})
}

// GetLocationPath returns the address of a location's page, relative to PUBLIC_URL.
func GetLocationPath(locationID uuid.UUID) string {
	return "/listings/" + locationID.String()
}

// GetVehiclePath returns the address of a vehicle's page, relative to PUBLIC_URL.
func GetVehiclePath(locationID, vehicleID uuid.UUID) string {
	return GetLocationPath(locationID) + "/" + vehicleID.String()
}

// ReadAsset returns a style sheet, script or icon of the pages.
func ReadAsset(fileName string) ([]byte, error) {
	content, err := files.ReadFile("assets/" + fileName)
	if err != nil {
		return nil, apperror.ErrNotFound
	}
	return content, nil
}

func renderPage(status int, pageTemplate *template.Template, view any) (Page, error) {
	var html bytes.Buffer
	if err := pageTemplate.ExecuteTemplate(&html, "layout.gohtml", view); err != nil {
		return Page{}, fmt.Errorf("render %s: %w", pageTemplate.Name(), err)
	}
	return Page{Status: status, HTML: html.Bytes()}, nil
}

func mustParseTemplate(fileName string) *template.Template {
	return template.Must(template.New(fileName).Funcs(templateFunctions).
		ParseFS(files, "templates/layout.gohtml", "templates/card.gohtml", path.Join("templates", fileName)))
}
