import type { AxiosRequestConfig } from 'axios';

/** The part of WebSocket that the app uses. */
export interface EventSocket {
  addEventListener(type: 'open' | 'close', listener: () => void): void;
  addEventListener(
    type: 'message',
    listener: (event: { data?: unknown }) => void,
  ): void;
  send(data: string): void;
  close(): void;
}

export interface Network {
  httpAdapter: AxiosRequestConfig['adapter'];
  openSocket(url: string): EventSocket;
}

/** Holds one secret. On iOS it outlasts the app's removal. */
export interface Keychain {
  readSecret(): Promise<string | null>;
  writeSecret(secret: string): Promise<void>;
  removeSecret(): Promise<void>;
}

export interface AuthorizationRequest {
  authorizationEndpoint: string;
  tokenEndpoint: string;
  clientId: string;
  nonce: string;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface AuthorizationBrowser {
  /**
   * Obtains an OAuth authorization code with PKCE. Resolves to null if the user
   * cancels. Any other `error` in the redirect becomes the rejection's message.
   */
  requestGrant(
    request: AuthorizationRequest,
  ): Promise<AuthorizationGrant | null>;
}

export interface AccountServices {
  /** Without a trailing slash. Null in a build that has no account server. */
  apiBaseUrl: string | null;
  network: Network;
  keychain: Keychain;
  authorizationBrowser: AuthorizationBrowser;
}
