package listing

import (
	"context"
	"errors"
	"io"

	"github.com/google/uuid"

	"lotside/internal/adfeed"
	"lotside/internal/api"
	"lotside/internal/dealership"
	"lotside/internal/listingpage"
)

// DescribeWebsite returns a location's public addresses and what its feeds lack, with no webhook.
func (service *Service) DescribeWebsite(ctx context.Context, locationID uuid.UUID) (api.Website, error) {
	location, err := dealership.LoadLocation(ctx, service.db, locationID)
	if err != nil {
		return api.Website{}, err
	}
	baseURL := service.publicURL + "/public/locations/" + locationID.String()
	return api.Website{
		ListingPageURL:      service.publicURL + listingpage.GetLocationPath(locationID),
		ListingsJSONURL:     baseURL + "/vehicles",
		GoogleFeedURL:       baseURL + "/feeds/google.csv",
		GoogleMissingFields: adfeed.Google.ListMissingLocationFields(location),
		MetaFeedURL:         baseURL + "/feeds/meta.csv",
		MetaMissingFields:   adfeed.Meta.ListMissingLocationFields(location),
	}, nil
}

// WriteFeed writes a location's advertising feed, with one batch of listings in memory at a time.
func (service *Service) WriteFeed(ctx context.Context, output io.Writer, locationID uuid.UUID, format adfeed.Format) error {
	snapshot, err := service.LoadSnapshot(ctx, locationID)
	if err != nil {
		return err
	}
	if err := format.WriteHeader(output); err != nil {
		return err
	}
	return service.visitPublishedVehicles(ctx, snapshot, func(vehicles []api.Vehicle) error {
		listings, err := service.loadListingsWithPhotos(ctx, snapshot, vehicles)
		if err != nil {
			return err
		}
		return format.WriteRows(output, snapshot.Location, listings)
	})
}

// GetListingStatus says on which channels vehicle is listed, and what keeps it off the others.
func (service *Service) GetListingStatus(ctx context.Context, vehicle api.Vehicle) (api.ListingStatus, error) {
	snapshot, err := service.LoadSnapshot(ctx, vehicle.LocationID)
	if err != nil {
		return api.ListingStatus{}, err
	}

	listing, err := service.loadListing(ctx, snapshot, vehicle.ID)
	if errors.Is(err, ErrNotListed) {
		return api.ListingStatus{URL: snapshot.buildVehicleURL(vehicle), Channels: []api.ChannelStatus{
			buildChannelStatus(api.ChannelWebsite, false),
			buildChannelStatus(api.ChannelGoogle, false),
			buildChannelStatus(api.ChannelMeta, false),
		}}, nil
	}
	if err != nil {
		return api.ListingStatus{}, err
	}
	return api.ListingStatus{URL: listing.URL, Channels: []api.ChannelStatus{
		buildChannelStatus(api.ChannelWebsite, true),
		adfeed.Google.GetStatus(snapshot.Location, listing),
		adfeed.Meta.GetStatus(snapshot.Location, listing),
	}}, nil
}

func buildChannelStatus(channel api.Channel, isListed bool) api.ChannelStatus {
	return api.ChannelStatus{Channel: channel, IsListed: isListed, MissingVehicleFields: []string{}, MissingLocationFields: []string{}}
}
