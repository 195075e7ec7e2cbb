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
	if err := postForm(ctx, endpoints.Revocation, form); err != nil {
		return p.wrapUnavailable("revoke token", err)
	}
	return nil
}

func postForm(ctx context.Context, endpoint string, form url.Values) error {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, endpoint, strings.NewReader(form.Encode()))
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	response, err := httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		return fmt.Errorf("status %d", response.StatusCode)
	}
	return nil
}

// redactExchangeError drops the provider's response body, which can quote the code.
func redactExchangeError(err error) error {
	if refusal, ok := errors.AsType[*oauth2.RetrieveError](err); ok {
		return fmt.Errorf("status %d, error=%q", refusal.Response.StatusCode, refusal.ErrorCode)
	}
	return err
}
