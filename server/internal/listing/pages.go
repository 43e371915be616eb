package listing

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"lotside/internal/api"
	"lotside/internal/listingpage"
)

const (
	// Full rows result with one to four columns of cards.
	locationPageSize  = 48
	otherListingCount = 4
)

// RenderLocationPage renders one page of a location's listings.
func (service *Service) RenderLocationPage(ctx context.Context, locationID uuid.UUID, params api.ShowLocationPageParams) (listingpage.Page, error) {
	snapshot, err := service.LoadSnapshot(ctx, locationID)
	if err != nil {
		return listingpage.Page{}, err
	}
	listings, err := service.loadPage(ctx, snapshot, api.ListListingsParams{Q: params.Q, Cursor: params.Cursor, Limit: new(locationPageSize)})
	if err != nil {
		return listingpage.Page{}, err
	}
	return listingpage.RenderLocation(listingpage.LocationView{
		Location: snapshot.BuildPublicLocation(),
		Listings: listings,
		Query:    strings.TrimSpace(params.Q),
		Cursor:   params.Cursor,
		PageURL:  service.publicURL + listingpage.GetLocationPath(locationID),
	})
}

// RenderVehiclePage renders a listing, or a notice if the vehicle is not published.
func (service *Service) RenderVehiclePage(ctx context.Context, locationID, vehicleID uuid.UUID) (listingpage.Page, error) {
	snapshot, err := service.LoadSnapshot(ctx, locationID)
	if err != nil {
		return listingpage.Page{}, err
	}
	listing, err := service.loadListing(ctx, snapshot, vehicleID)
	if errors.Is(err, ErrNotListed) {
		return service.renderUnavailablePage(ctx, snapshot, vehicleID)
	}
	if err != nil {
		return listingpage.Page{}, err
	}
	return listingpage.RenderVehicle(listingpage.VehicleView{Location: snapshot.BuildPublicLocation(), Listing: listing})
}

func (service *Service) renderUnavailablePage(ctx context.Context, snapshot Snapshot, vehicleID uuid.UUID) (listingpage.Page, error) {
	var matchCount int64
	err := service.db.WithContext(ctx).Model(&api.Vehicle{}).
		Where("id = ? AND location_id = ? AND published_at IS NOT NULL", vehicleID, snapshot.Location.ID).Count(&matchCount).Error
	if err != nil {
		return listingpage.Page{}, fmt.Errorf("check whether vehicle %s was published: %w", vehicleID, err)
	}
	others, err := service.loadPage(ctx, snapshot, api.ListListingsParams{Limit: new(otherListingCount)})
	if err != nil {
		return listingpage.Page{}, err
	}
	return listingpage.RenderUnavailable(listingpage.UnavailableView{
		Location: snapshot.BuildPublicLocation(), WasPublished: matchCount > 0, OtherListings: others.Items,
	})
}
