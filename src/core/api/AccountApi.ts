import {
  type AxiosInstance,
  type AxiosRequestConfig,
  HttpStatusCode,
} from 'axios';

import { profileSchema } from '../../models/Profile';
import type {
  AuthorizationGrant,
  AuthorizationRequest,
  Network,
} from '../platform/AccountServices';
import type { Clock } from '../platform/Clock';
import { ApiError } from './ApiError';
import { createHttpClient } from './createHttpClient';
import {
  emailCodeResponseSchema,
  nonceResponseSchema,
  parseResponse,
  signInResponseSchema,
  tokenResponseSchema,
} from './responses';
import type { ApiSchemas, IdentityProvider } from './types';
import { type SignOutEvent, waitForSignOutEvent } from './waitForSignOutEvent';

const FORM_CONFIG: AxiosRequestConfig = {
  headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
};

function createBearerConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Every call that the app makes to its server. Each rejects with an ApiError. */
export class AccountApi {
  private readonly baseUrl: string;
  private readonly network: Network;
  private readonly http: AxiosInstance;

  constructor(baseUrl: string, network: Network, clock: Clock) {
    this.baseUrl = baseUrl;
    this.network = network;
    this.http = createHttpClient(baseUrl, network, clock);
  }

  async requestEmailCode(
    body: ApiSchemas['EmailCodeRequest'],
  ): Promise<ApiSchemas['EmailCodeResponse']> {
    const response = await this.http.post('/auth/email/request', body);
    return parseResponse(emailCodeResponseSchema, response);
  }

  async verifyEmailCode(
    body: ApiSchemas['EmailVerifyRequest'],
  ): Promise<ApiSchemas['SignInResponse']> {
    const response = await this.http.post('/auth/email/verify', body);
    return parseResponse(signInResponseSchema, response);
  }

  async createAuthorizationRequest(
    provider: IdentityProvider,
  ): Promise<AuthorizationRequest> {
    const response = await this.http.post(`/auth/${provider}/nonce`);
    const body: ApiSchemas['NonceResponse'] = parseResponse(
      nonceResponseSchema,
      response,
    );
    return {
      ...body,
      authorizationEndpoint: `${this.baseUrl}/auth/${provider}/authorize`,
      tokenEndpoint: `${this.baseUrl}/auth/${provider}/token`,
    };
  }

  async exchangeGrant(
    { tokenEndpoint }: AuthorizationRequest,
    grant: AuthorizationGrant,
  ): Promise<Pick<ApiSchemas['TokenResponse'], 'id_token' | 'refresh_token'>> {
    const body: ApiSchemas['TokenRequest'] = {
      grant_type: 'authorization_code',
      code: grant.code,
      code_verifier: grant.codeVerifier,
      redirect_uri: grant.redirectUri,
    };
    const response = await this.http.post(tokenEndpoint, body, FORM_CONFIG);
    return parseResponse(tokenResponseSchema, response);
  }

  async verifyIdToken(
    provider: IdentityProvider,
    body: ApiSchemas['IdTokenRequest'],
  ): Promise<ApiSchemas['SignInResponse']> {
    const response = await this.http.post(`/auth/${provider}`, body);
    return parseResponse(signInResponseSchema, response);
  }

  async revokeAppleToken(body: ApiSchemas['RevokeRequest']): Promise<void> {
    await this.http.post('/auth/apple/revoke', body, FORM_CONFIG);
  }

  async getProfile(token: string): Promise<ApiSchemas['Profile']> {
    const response = await this.http.get('/me', createBearerConfig(token));
    return parseResponse(profileSchema, response);
  }

  async deleteProfile(token: string): Promise<void> {
    const { status } = await this.http.delete('/me', createBearerConfig(token));
    if (status !== HttpStatusCode.NoContent) {
      throw new ApiError('unexpected_response');
    }
  }

  /** Keeps a WebSocket open until the server invalidates `token` or `signal` aborts. */
  watchToken(token: string, signal: AbortSignal): Promise<SignOutEvent> {
    const socket = this.network.openSocket(
      `${this.baseUrl.replace(/^http/i, 'ws')}/me/events`,
    );
    return waitForSignOutEvent(socket, token, signal);
  }
}
