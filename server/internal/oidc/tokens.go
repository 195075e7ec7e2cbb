package oidc

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"jumpwake/server/internal/account"
)

// ExchangeCode redeems the provider's authorization code.
func (p *Provider) ExchangeCode(ctx context.Context, code string) (account.ProviderTokens, error) {
	client, err := p.buildOAuthConfig(ctx)
	if err != nil {
		return account.ProviderTokens{}, err
	}
	token, err := client.Exchange(oidc.ClientContext(ctx, httpClient), code)
	if err != nil {
		return account.ProviderTokens{}, p.wrapUnavailable("exchange code", redactExchangeError(err))
	}
	idToken, _ := token.Extra("id_token").(string)
	if idToken == "" {
		return account.ProviderTokens{}, p.wrapUnavailable("exchange code", errors.New("response has no id_token"))
	}
	return account.ProviderTokens{IDToken: idToken, RefreshToken: token.RefreshToken}, nil
}

// RevokeRefreshToken calls the provider's revocation endpoint (RFC 7009).
func (p *Provider) RevokeRefreshToken(ctx context.Context, refreshToken string) error {
	metadata, err := p.loadMetadata(ctx)
	if err != nil {
		return err
	}
	var endpoints struct {
		Revocation string `json:"revocation_endpoint"`
	}
	if err := metadata.Claims(&endpoints); err != nil {
		return p.wrapUnavailable("read revocation_endpoint", err)
	}
	clientSecret, err := p.getClientSecret()
	if err != nil {
		return err
	}
	form := url.Values{
		"client_id":       {p.clientID},
		"client_secret":   {clientSecret},
		"token":           {refreshToken},
		"token_type_hint": {"refresh_token"},
	}
	status, err := postForm(ctx, endpoints.Revocation, form)
	switch {
	case err != nil:
		return p.wrapUnavailable("revoke token", err)
	case status == http.StatusBadRequest:
		// The client credentials are invalid, or are not those of refreshToken. No retry can succeed.
		return fmt.Errorf("%w: %s: revoke token: status %d", account.ErrProviderNotConfigured, p.name, status)
	case status != http.StatusOK:
		return p.wrapUnavailable("revoke token", fmt.Errorf("status %d", status))
	default:
		return nil
	}
}

func postForm(ctx context.Context, endpoint string, form url.Values) (status int, err error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, strings.NewReader(form.Encode()))
	if err != nil {
		return 0, err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := httpClient.Do(request)
	if err != nil {
		return 0, err
	}
	defer response.Body.Close()
	return response.StatusCode, nil
}

// redactExchangeError drops the provider's response body, which can quote the code.
func redactExchangeError(err error) error {
	if retrieveErr, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		return fmt.Errorf("status %d, error=%q", retrieveErr.Response.StatusCode, retrieveErr.ErrorCode)
	}
	return err
}
