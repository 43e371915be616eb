package inventory

import (
	"context"
	"net/http"

	"lotside/internal/api"
	"lotside/internal/apperror"
)

// Transition is a permitted change of status.
type Transition struct {
	action api.ActivityAction
	// from is empty if every status qualifies.
	from           api.VehicleStatus
	to             api.VehicleStatus
	refusalMessage string
}

// The transitions that ChangeStatus takes.
var (
	Publish   = Transition{api.ActivityActionPublished, api.VehicleStatusDraft, api.VehicleStatusPublished, "Only a draft can be published."}
	Unpublish = Transition{api.ActivityActionUnpublished, api.VehicleStatusPublished, api.VehicleStatusDraft, "This vehicle isn't published."}
	Sell      = Transition{api.ActivityActionSold, api.VehicleStatusPublished, api.VehicleStatusSold, "Only a published vehicle can be marked sold."}
	Archive   = Transition{action: api.ActivityActionArchived, to: api.VehicleStatusArchived}
	Restore   = Transition{api.ActivityActionRestored, api.VehicleStatusArchived, api.VehicleStatusDraft, "Only an archived vehicle can be restored."}
)

// ChangeStatus applies transition. A restored vehicle is back in stock from today. Every success
// raises the version, because a client takes the step to appliedVersion for its own change.
func (service *Service) ChangeStatus(ctx context.Context, request ChangeRequest, transition Transition) (api.SavedVehicle, error) {
	request.fingerprint = hashRequest(transition.action)
	result, err := service.changeVehicle(ctx, request, func(locked *transaction, pending *change) error {
		if transition.from != "" && transition.from != pending.before.Status {
			return apperror.New(http.StatusUnprocessableEntity, "invalid_transition", transition.refusalMessage)
		}
		pending.action = transition.action
		return locked.applyTransition(&pending.after, transition)
	})
	return result.vehicle, err
}

func (locked *transaction) applyTransition(vehicle *api.Vehicle, transition Transition) (err error) {
	vehicle.Status = transition.to
	vehicle.Version++
	switch transition {
	case Publish:
		vehicle.PublishedAt = new(locked.tx.NowFunc())
		err = checkPublishable(vehicle.VehicleFields, vehicle.PhotoCount > 0)
	case Unpublish:
		vehicle.PublishedAt = nil
	case Restore:
		vehicle.PublishedAt = nil
		vehicle.StockDate, err = locked.getToday()
	}
	return err
}
