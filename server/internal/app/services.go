package app

import (
	"jumpwake/server/internal/account"
	"jumpwake/server/internal/config"
	"jumpwake/server/internal/httpapi"
	"jumpwake/server/internal/redisstore"
)

func buildServices(adapters *adapters, cfg config.App, deps Dependencies) httpapi.Services {
	limiter := redisstore.NewLimiter(adapters.keyspace)
	nonces := redisstore.NewRecords[account.PendingSignIn](adapters.keyspace, "nonce")
	accounts := &account.Service{
		Profiles:  adapters.profiles,
		Tokens:    adapters.tokens,
		Deletions: adapters.deletions,
		Queue:     adapters.queue,
		Logger:    deps.Logger,
	}
	return httpapi.Services{
		Accounts: accounts,
		EmailSignIn: &account.EmailSignIn{
			Accounts: accounts,
			Codes:    redisstore.NewCodes(adapters.keyspace),
			Limiter:  limiter,
			Queue:    adapters.queue,
			Mailer:   deps.Mailer,
		},
		ProviderSignIn: &account.ProviderSignIn{
			Accounts:  accounts,
			Providers: deps.Providers,
			Nonces:    nonces,
		},
		Relay: &account.Relay{
			Providers:           deps.Providers,
			AllowedRedirectURIs: cfg.RedirectURIs,
			Nonces:              nonces,
			Authorizations:      redisstore.NewRecords[account.Authorization](adapters.keyspace, "authorization"),
			Grants:              redisstore.NewRecords[account.Grant](adapters.keyspace, "grant"),
		},
		Limiter:      limiter,
		HealthChecks: []httpapi.Pinger{adapters.profiles, adapters.keyspace},
	}
}
