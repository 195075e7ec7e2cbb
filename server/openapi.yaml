openapi: 3.0.3
info:
  title: Jump Wake account API
  version: 1.0.0
  description: |
    Sign-in and the cloud profile of Jump Wake. Alarms, photos, codes and
    sessions stay on the phone: no operation accepts them.

    Every failure has the `Error` body. Clients branch on its `error` code,
    never on `message`. Request bodies are limited to 16 KiB.

    ## Email sign-in
    1. `POST /auth/email/request` mails a 6-digit code.
    2. `POST /auth/email/verify` exchanges it for a session token.

    ## Apple and Google sign-in
    Both providers need an HTTPS return URL and a client secret, so the server
    relays the authorization code flow. The app is a public OAuth client of
    the relay.

    1. `POST /auth/{provider}/nonce` returns a `nonce` and the `clientId`.
    2. The app opens `GET /auth/{provider}/authorize` in a browser, which ends
       at the app's redirect URL with `state` and either `code` or `error`.
    3. `POST /auth/{provider}/token` exchanges that code and the PKCE verifier
       for the provider's ID token.
    4. `POST /auth/apple` or `POST /auth/google` exchanges the ID token for a
       session token.

    react-native-app-auth performs step 2:

    ```ts
    const { authorizationCode, codeVerifier } = await authorize({
      clientId,
      redirectUrl: 'com.jumpwake.alarm:/oauth/callback',
      scopes: ['openid'],
      additionalParameters: { nonce },
      skipCodeExchange: true,
      serviceConfiguration: {
        authorizationEndpoint: `${baseUrl}/auth/${provider}/authorize`,
        tokenEndpoint: `${baseUrl}/auth/${provider}/token`,
      },
    });
    ```
tags:
  - name: email
    description: Sign-in with an emailed code
  - name: providers
    description: Sign-in with an Apple or Google ID token
  - name: relay
    description: The OAuth 2.0 relay that obtains the ID token
  - name: profile
    description: The signed-in user
  - name: operations
    description: Monitoring

paths:
  /auth/email/request:
    post:
      operationId: requestEmailCode
      tags: [email]
      summary: Mail a sign-in code
      description: |
        Replaces any earlier code of the address. The response is the same
        whether or not the address has a profile. The mail is sent in the
        background.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailCodeRequest' }
      responses:
        '202':
          description: The mail is queued.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EmailCodeResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/email/verify:
    post:
      operationId: verifyEmailCode
      tags: [email]
      summary: Exchange an emailed code for a session token
      description: |
        Creates the profile at the first sign-in. A wrong, expired or used code
        gives `invalid_code`. The fifth wrong guess and every later attempt
        give `too_many_attempts`, until a new code is requested.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailVerifyRequest' }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/apple:
    post:
      operationId: signInWithApple
      tags: [providers]
      summary: Exchange an Apple ID token for a session token
      description: |
        Checks the signature, issuer, audience and expiry, and consumes the
        token's `nonce` claim, which must come from `POST /auth/apple/nonce`.
        Any failed check gives `invalid_id_token`. The relay has already
        recorded the name that Apple sends at the first authorization.
      requestBody: { $ref: '#/components/requestBodies/IdToken' }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [providers]
      summary: Exchange a Google ID token for a session token
      description: |
        Makes the same checks as `POST /auth/apple`, with a nonce from
        `POST /auth/google/nonce`.
      requestBody: { $ref: '#/components/requestBodies/IdToken' }
      responses:
        '200': { $ref: '#/components/responses/SignedIn' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/{provider}/nonce:
    post:
      operationId: createNonce
      tags: [providers]
      summary: Start a provider sign-in
      description: |
        Has no request body. Reports `provider_not_configured` and
        `provider_unavailable` before the app opens a browser.
      parameters:
        - $ref: '#/components/parameters/ProviderParameter'
      responses:
        '200':
          description: The values that the authorization request needs.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NonceResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/{provider}/authorize:
    get:
      operationId: startAuthorization
      tags: [relay]
      summary: Authorization endpoint (RFC 6749, RFC 7636)
      description: |
        A browser opens this URL and is sent to the provider's login page. The
        server chooses the scopes and ignores a `scope` parameter.

        A malformed request, or a `redirect_uri` outside the allowlist, gives
        400. Every other outcome reaches `redirect_uri` with `state` and either
        `code` or `error`. `error` is an `ErrorCode`; `access_denied` means that
        the user cancelled at the provider.
      parameters:
        - $ref: '#/components/parameters/ProviderParameter'
        - name: response_type
          in: query
          required: true
          schema: { type: string, enum: [code] }
        - name: client_id
          in: query
          required: true
          description: '`clientId` of the nonce response.'
          schema: { type: string, minLength: 1, maxLength: 256 }
        - name: redirect_uri
          in: query
          required: true
          description: Must equal an entry of the server's allowlist.
          schema: { type: string, minLength: 1, maxLength: 512 }
          example: com.jumpwake.alarm:/oauth/callback
        - name: state
          in: query
          required: true
          description: Returned unchanged to `redirect_uri`.
          schema: { type: string, minLength: 1, maxLength: 512 }
        - name: nonce
          in: query
          required: true
          description: '`nonce` of the nonce response.'
          schema: { type: string, minLength: 1, maxLength: 128 }
        - name: code_challenge
          in: query
          required: true
          description: Unpadded base64url SHA-256 of the PKCE verifier.
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{43}$' }
        - name: code_challenge_method
          in: query
          required: true
          schema: { type: string, enum: [S256] }
      responses:
        '303': { $ref: '#/components/responses/Redirect' }
        '400': { $ref: '#/components/responses/BadRequest' }

  /auth/{provider}/callback:
    parameters:
      - $ref: '#/components/parameters/ProviderParameter'
    get:
      operationId: receiveQueryCallback
      tags: [relay]
      summary: Return URL for Google
      description: The provider sends the browser here. The app never calls it.
      parameters:
        - name: state
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 128 }
        - name: code
          in: query
          schema: { type: string, maxLength: 2048 }
        - name: error
          in: query
          schema: { type: string, maxLength: 128 }
      responses:
        '303': { $ref: '#/components/responses/Redirect' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '410': { $ref: '#/components/responses/AuthorizationExpired' }
        5XX: { $ref: '#/components/responses/AuthorizationUnavailable' }
    post:
      operationId: receiveFormCallback
      tags: [relay]
      summary: Return URL for Apple (`response_mode=form_post`)
      description: The provider sends the browser here. The app never calls it.
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/CallbackForm' }
      responses:
        '303': { $ref: '#/components/responses/Redirect' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '410': { $ref: '#/components/responses/AuthorizationExpired' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        5XX: { $ref: '#/components/responses/AuthorizationUnavailable' }

  /auth/{provider}/token:
    post:
      operationId: exchangeAuthorizationCode
      tags: [relay]
      summary: Token endpoint (RFC 6749, RFC 7636)
      description: |
        A code lasts two minutes, and the first attempt consumes it. An unknown
        code, or a wrong `code_verifier`, `redirect_uri` or provider, gives
        `invalid_grant`.
      parameters:
        - $ref: '#/components/parameters/ProviderParameter'
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/TokenRequest' }
      responses:
        '200':
          description: The provider's tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenResponse' }
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /auth/apple/revoke:
    post:
      operationId: revokeAppleToken
      tags: [relay]
      summary: Revoke an Apple refresh token (RFC 7009)
      description: |
        Apple requires this at account deletion. The refresh token is the only
        credential, so the call works before or after `DELETE /me` and can be
        retried. A token that is already invalid also gives 204.
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/RevokeRequest' }
      responses:
        '204':
          description: The token is no longer valid.
        '400': { $ref: '#/components/responses/BadRequest' }
        '413': { $ref: '#/components/responses/PayloadTooLarge' }
        '429': { $ref: '#/components/responses/TooManyRequests' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /me:
    get:
      operationId: getProfile
      tags: [profile]
      summary: Read the profile
      security:
        - sessionToken: []
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }
    delete:
      operationId: deleteProfile
      tags: [profile]
      summary: Delete the profile
      description: |
        Erases the personal fields, invalidates every session token of the
        profile and sends `account_deleted` to its `/me/events` connections,
        the caller's included. A retry after a lost response gives 401. Signing
        in again creates a profile with a new `userId`.
      security:
        - sessionToken: []
      responses:
        '204':
          description: The profile is deleted.
        '401': { $ref: '#/components/responses/Unauthorized' }
        5XX: { $ref: '#/components/responses/ServerError' }

  /me/events:
    get:
      operationId: streamAccountEvents
      tags: [profile]
      summary: WebSocket of account events
      description: |
        Browsers cannot set headers on a WebSocket, so the session token travels
        in the first message. All messages are JSON text frames.

        1. Connect with `new WebSocket(url)`, without a subprotocol.
        2. Within 10 s, send an `AuthenticateMessage`.
        3. Read `AccountEvent` messages.

        The server closes the connection after `account_deleted` or
        `unauthorized`: sign out and do not reconnect. After any other close,
        reconnect with backoff. A deletion that happened while the client was
        disconnected arrives as `unauthorized`. The server pings every 30 s;
        WebSocket clients answer by themselves.
      responses:
        '101':
          description: The connection is now a WebSocket.
        '400': { $ref: '#/components/responses/BadRequest' }

  /health:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Check PostgreSQL and Redis
      responses:
        '200':
          description: Both respond.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        5XX: { $ref: '#/components/responses/ServerError' }

components:
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT

  parameters:
    ProviderParameter:
      name: provider
      in: path
      required: true
      schema: { $ref: '#/components/schemas/IdentityProvider' }

  requestBodies:
    IdToken:
      required: true
      content:
        application/json:
          schema: { $ref: '#/components/schemas/IdTokenRequest' }

  responses:
    SignedIn:
      description: The session token and its profile.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/SignInResponse' }
    Redirect:
      description: The next page of the flow, or the app's redirect URL.
      headers:
        Location:
          required: true
          schema: { type: string }
    AuthorizationExpired:
      description: |
        `state` is unknown, used or expired, so the app's redirect URL is
        unknown too. The page tells the user to start again.
      content:
        text/html: {}
    AuthorizationUnavailable:
      description: |
        `state` could not be looked up. The page tells the user to try again.
      content:
        text/html: {}
    BadRequest:
      description: |
        `invalid_request`, `invalid_email`, `invalid_code`, `invalid_id_token`
        or `invalid_grant`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Unauthorized:
      description: '`unauthorized`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    PayloadTooLarge:
      description: '`payload_too_large`.'
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    TooManyRequests:
      description: '`rate_limited` or `too_many_attempts`.'
      headers:
        Retry-After:
          description: Equals `retryAfterSeconds`.
          schema: { type: integer }
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    ServerError:
      description: |
        `internal_error`, `provider_not_configured`, `provider_unavailable` or
        `service_unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }

  schemas:
    ErrorCode:
      type: string
      description: |
        | Code | Status | Meaning |
        | --- | --- | --- |
        | `invalid_request` | 400 | The request does not match this document |
        | `invalid_email` | 400 | `email` is not an email address |
        | `invalid_code` | 400 | The emailed code is wrong, expired or used |
        | `invalid_id_token` | 400 | The ID token or its nonce failed a check |
        | `invalid_grant` | 400 | The authorization code failed a check |
        | `access_denied` | redirect only | The user cancelled at the provider |
        | `unauthorized` | 401 | The session token is missing, invalid or expired, or its profile is deleted |
        | `not_found` | 404 | No such path |
        | `method_not_allowed` | 405 | The path lacks this method |
        | `payload_too_large` | 413 | The body exceeds 16 KiB |
        | `too_many_attempts` | 429 | Five wrong guesses; request a new code |
        | `rate_limited` | 429 | Retry after `retryAfterSeconds` |
        | `internal_error` | 500 | A defect in the server |
        | `provider_not_configured` | 501 | The server has no credentials for the provider |
        | `provider_unavailable` | 502 | The provider failed or did not respond |
        | `service_unavailable` | 503 | PostgreSQL or Redis failed or did not respond |
      enum:
        - invalid_request
        - invalid_email
        - invalid_code
        - invalid_id_token
        - invalid_grant
        - access_denied
        - unauthorized
        - not_found
        - method_not_allowed
        - payload_too_large
        - too_many_attempts
        - rate_limited
        - internal_error
        - provider_not_configured
        - provider_unavailable
        - service_unavailable

    Error:
      type: object
      description: Also a valid OAuth 2.0 error response, which AppAuth parses.
      additionalProperties: false
      required: [error, message]
      properties:
        error: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: For developers. Not stable and not for display.
        retryAfterSeconds:
          type: integer
          minimum: 1
          description: Present with `rate_limited` only.

    IdentityProvider:
      type: string
      enum: [apple, google]

    Profile:
      type: object
      additionalProperties: false
      required: [userId, provider]
      properties:
        userId: { type: string, format: uuid }
        email:
          type: string
          description: Absent when the provider gave no verified address.
        displayName:
          type: string
          description: Absent when the provider gave no name.
        provider:
          type: string
          enum: [apple, google, email]

    SignInResponse:
      type: object
      additionalProperties: false
      required: [token, profile]
      properties:
        token:
          type: string
          description: |
            The session token: a JWT whose `sub` is `userId` and whose `exp` is
            its expiry. There is no refresh; the user signs in again.
        profile: { $ref: '#/components/schemas/Profile' }

    EmailAddress:
      type: string
      maxLength: 1024
      description: |
        Case and surrounding whitespace are ignored. What remains must be one
        address of at most 254 bytes, or the error is `invalid_email`.
      example: sleeper@example.com

    EmailCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }

    EmailCodeResponse:
      type: object
      additionalProperties: false
      required: [expiresInSeconds, resendAfterSeconds]
      properties:
        expiresInSeconds: { type: integer, example: 600 }
        resendAfterSeconds:
          type: integer
          description: |
            An earlier request for the same address gives `rate_limited` and
            leaves the current code valid.
          example: 60

    EmailVerifyRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        code:
          type: string
          maxLength: 64
          description: Six digits. Whitespace is ignored.
          example: '042917'

    IdTokenRequest:
      type: object
      additionalProperties: false
      required: [idToken]
      properties:
        idToken: { type: string, minLength: 1, maxLength: 8192 }

    NonceResponse:
      type: object
      additionalProperties: false
      required: [nonce, clientId]
      properties:
        nonce:
          type: string
          description: Valid for one sign-in with this provider, for 30 minutes.
        clientId:
          type: string
          description: The audience of the ID token.

    CallbackForm:
      type: object
      required: [state]
      properties:
        state: { type: string, minLength: 1, maxLength: 128 }
        code: { type: string, maxLength: 2048 }
        error: { type: string, maxLength: 128 }
        user:
          type: string
          description: JSON with the user's name, at the first authorization only.

    TokenRequest:
      type: object
      required: [grant_type, code, redirect_uri, code_verifier]
      properties:
        grant_type: { type: string, enum: [authorization_code] }
        code: { type: string, minLength: 1, maxLength: 128 }
        redirect_uri: { type: string, minLength: 1, maxLength: 512 }
        code_verifier: { type: string, pattern: '^[A-Za-z0-9._~-]{43,128}$' }
        client_id:
          type: string
          description: Ignored, since the path identifies the client.

    TokenResponse:
      type: object
      additionalProperties: false
      required: [access_token, token_type, id_token]
      properties:
        access_token:
          type: string
          description: Grants nothing. OAuth 2.0 requires the field.
        token_type: { type: string, enum: [Bearer] }
        id_token: { type: string }
        refresh_token:
          type: string
          description: |
            Apple only. The server keeps no copy; the app stores it in the
            keychain for `POST /auth/apple/revoke`.

    RevokeRequest:
      type: object
      required: [token]
      properties:
        token: { type: string, minLength: 1, maxLength: 2048 }

    AuthenticateMessage:
      type: object
      description: The client's only message on `/me/events`.
      additionalProperties: false
      required: [type, token]
      properties:
        type: { type: string, enum: [authenticate] }
        token:
          type: string
          description: The session token.

    AccountEvent:
      type: object
      description: |
        A server message on `/me/events`.

        - `ready`: the token is valid and events will be delivered.
        - `account_deleted`: the profile has just been deleted.
        - `unauthorized`: the token is invalid or expired, or its profile no
          longer exists.
      additionalProperties: false
      required: [type]
      properties:
        type: { type: string, enum: [ready, account_deleted, unauthorized] }

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
