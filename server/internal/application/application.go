// Package application connects the services to each other, and runs them as a server.
package application

import (
	"lotside/internal/announcement"
	"lotside/internal/appupdate"
	"lotside/internal/auth"
	"lotside/internal/dealership"
	"lotside/internal/httpapi"
	"lotside/internal/importer"
	"lotside/internal/infra"
	"lotside/internal/inventory"
	"lotside/internal/listing"
	"lotside/internal/mail"
	"lotside/internal/photo"
	"lotside/internal/realtime"
	"lotside/internal/team"
	"lotside/internal/vin"
	"lotside/internal/webhook"
)

// Application is every service, with the resources that they share.
type Application struct {
	*infra.Resources
	httpapi.Services
}

// New builds the services. Nothing runs in the background until Serve is called.
func New(resources *infra.Resources) (*Application, error) {
	mailSender, err := mail.NewSender(resources.Config)
	if err != nil {
		return nil, err
	}
	app := &Application{Resources: resources}
	app.Decoder = vin.NewDecoder(resources.DB)
	if app.Auth, err = auth.NewService(resources, mailSender); err != nil {
		return nil, err
	}
	if app.Dealership, err = dealership.NewService(resources); err != nil {
		return nil, err
	}
	if app.Team, err = team.NewService(resources, app.Auth, mailSender); err != nil {
		return nil, err
	}
	if app.Announcements, err = announcement.NewService(resources); err != nil {
		return nil, err
	}
	if app.Listings, err = listing.NewService(resources); err != nil {
		return nil, err
	}
	if app.Webhooks, err = webhook.NewService(resources, app.Listings); err != nil {
		return nil, err
	}
	if app.Inventory, err = inventory.NewService(resources, app.Decoder, app.Webhooks); err != nil {
		return nil, err
	}
	if app.Photos, err = photo.NewService(resources, app.Inventory); err != nil {
		return nil, err
	}
	if app.Importer, err = importer.NewService(resources, app.Inventory, app.Photos, app.Decoder); err != nil {
		return nil, err
	}
	app.AppUpdates = appupdate.NewService(resources)
	app.Sockets = realtime.NewHub(resources, app.Auth)
	return app, nil
}
