import { addDays } from 'date-fns/addDays';
import { getUnixTime } from 'date-fns/getUnixTime';

import type { ApiSchemas } from '../../src/core/api/types';
import type { Clock } from '../../src/core/platform/Clock';
import type { Profile } from '../../src/models/Profile';

export const EMAIL_CODE = '042917';
export const APPLE_REFRESH_TOKEN = 'apple-refresh-token';
export const TOKEN_LIFETIME_DAYS = 90;
export const PROVIDER_USER = {
  displayName: 'Test Sleeper',
  email: 'sleeper@example.com',
};

export interface FakeRequest {
  /** Such as "GET /me". */
  route: string;
  headers: Record<string, unknown>;
  body: Record<string, string>;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
}

export function buildErrorResponse(
  status: number,
  error: ApiSchemas['ErrorCode'],
  retryAfterSeconds?: number,
): FakeResponse {
  return { status, data: { error, message: error, retryAfterSeconds } };
}

export function buildToken(claims: object): string {
  const payload = Buffer.from(JSON.stringify(claims)).toString('base64url');
  return `header.${payload}.signature`;
}

/** Responds as server/openapi.yaml describes. The browser tests use the real server. */
export class FakeAccountServer {
  readonly profilesByToken = new Map<string, Profile>();
  /** Replaces the response of a route. */
  readonly responseOverrides = new Map<string, FakeResponse>();
  private readonly clock: Clock;
  private signInCount = 0;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  createProfile(fields: Omit<Profile, 'userId'>): ApiSchemas['SignInResponse'] {
    this.signInCount += 1;
    const profile = { ...fields, userId: `user-${this.signInCount}` };
    const token = buildToken({
      sub: profile.userId,
      exp: getUnixTime(addDays(this.clock.getNow(), TOKEN_LIFETIME_DAYS)),
    });
    this.profilesByToken.set(token, profile);
    return { token, profile };
  }

  handleRequest(request: FakeRequest): FakeResponse {
    return (
      this.responseOverrides.get(request.route) ??
      (request.route.endsWith(' /me')
        ? this.handleProfileRequest(request)
        : this.handleAuthRequest(request))
    );
  }

  private handleProfileRequest({ route, headers }: FakeRequest): FakeResponse {
    const token = /^Bearer (.+)$/.exec(String(headers.Authorization))?.[1];
    if (!token || !this.profilesByToken.has(token)) {
      return buildErrorResponse(401, 'unauthorized');
    }
    if (route === 'DELETE /me') {
      this.profilesByToken.delete(token);
      return { status: 204 };
    }
    return { status: 200, data: this.profilesByToken.get(token) };
  }

  private handleAuthRequest({ route, body }: FakeRequest): FakeResponse {
    switch (route) {
      case 'POST /auth/email/request':
        return {
          status: 202,
          data: { expiresInSeconds: 600, resendAfterSeconds: 60 },
        };
      case 'POST /auth/email/verify':
        return body.code === EMAIL_CODE
          ? {
              status: 200,
              data: this.createProfile({
                provider: 'email',
                email: body.email,
              }),
            }
          : buildErrorResponse(400, 'invalid_code');
      case 'POST /auth/apple/nonce':
      case 'POST /auth/google/nonce':
        return { status: 200, data: { nonce: 'nonce', clientId: 'client-id' } };
      case 'POST /auth/apple/token':
        return {
          status: 200,
          data: { id_token: 'id-token', refresh_token: APPLE_REFRESH_TOKEN },
        };
      case 'POST /auth/google/token':
        return { status: 200, data: { id_token: 'id-token' } };
      case 'POST /auth/apple':
        return {
          status: 200,
          data: this.createProfile({ ...PROVIDER_USER, provider: 'apple' }),
        };
      case 'POST /auth/google':
        return {
          status: 200,
          data: this.createProfile({ ...PROVIDER_USER, provider: 'google' }),
        };
      case 'POST /auth/apple/revoke':
        return { status: 204 };
      default:
        return buildErrorResponse(404, 'not_found');
    }
  }
}
