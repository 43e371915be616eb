package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"lotside/internal/accountpage"
	"lotside/internal/api"
	"lotside/internal/apperror"
	"lotside/internal/auth"
)

func (h *handlers) ShowPasswordResetPage(c *gin.Context, params api.ShowPasswordResetPageParams) {
	user, err := h.Auth.LoadResetLinkUser(c.Request.Context(), params.Token)
	respondAccountPage(c, accountpage.NewResetForm(user, params.Token), err)
}

func (h *handlers) SubmitPasswordResetPage(c *gin.Context) {
	form, ok := bindAccountForm(c)
	if !ok {
		return
	}
	user, err := h.Auth.LoadResetLinkUser(c.Request.Context(), form.Token)
	if err == nil {
		err = h.Auth.ResetPassword(c.Request.Context(), form.Token, form.Password)
	}
	if err != nil {
		respondAccountPage(c, accountpage.NewResetForm(user, form.Token), err)
		return
	}
	respondAccountPage(c, accountpage.NewResetResult(user), nil)
}

func (h *handlers) ShowInvitationPage(c *gin.Context, params api.ShowInvitationPageParams) {
	link, err := h.Team.LoadInvitationLink(c.Request.Context(), params.Token)
	respondAccountPage(c, accountpage.NewInvitationForm(link, params.Token, ""), err)
}

func (h *handlers) SubmitInvitationPage(c *gin.Context) {
	form, ok := bindAccountForm(c)
	if !ok {
		return
	}
	link, err := h.Team.LoadInvitationLink(c.Request.Context(), form.Token)
	if err == nil {
		err = h.Team.AcceptInvitation(c.Request.Context(), form)
	}
	if err != nil {
		respondAccountPage(c, accountpage.NewInvitationForm(link, form.Token, form.DisplayName), err)
		return
	}
	respondAccountPage(c, accountpage.NewInvitationResult(link), nil)
}

func bindAccountForm(c *gin.Context) (api.AccountForm, bool) {
	values, ok := bindForm(c)
	return api.AccountForm{Token: values.Get("token"), DisplayName: values.Get("displayName"), Password: values.Get("password")}, ok
}

// respondAccountPage sends page, with the message and status of serviceErr if that is a refusal.
func respondAccountPage(c *gin.Context, page accountpage.Page, serviceErr error) {
	status := http.StatusOK
	if refusal, ok := errors.AsType[*apperror.Error](serviceErr); ok {
		status, page.Error = refusal.Status, refusal.Body.Message
	} else if serviceErr != nil {
		respondError(c, serviceErr)
		return
	}
	if errors.Is(serviceErr, auth.ErrLinkExpired) {
		page = accountpage.ExpiredLink
	}
	document, err := page.RenderHTML()
	if err != nil {
		respondError(c, err)
		return
	}
	c.Header("Content-Security-Policy", accountpage.ContentSecurityPolicy)
	// The page's address holds the token.
	c.Header("Referrer-Policy", "no-referrer")
	c.Data(status, "text/html; charset=utf-8", document)
}
