import type {
  AuthorizationGrant,
  AuthorizationRequest,
} from '../../src/core/platform/AccountServices';
import { FakeAccountServer } from './FakeAccountServer';
import type { FakeClock } from './FakeClock';
import { FakeKeychain } from './FakeKeychain';
import { FakeNetwork } from './FakeNetwork';

async function requestGrant(
  _request: AuthorizationRequest,
): Promise<AuthorizationGrant | null> {
  return {
    code: 'authorization-code',
    codeVerifier: 'code-verifier',
    redirectUri: 'com.jumpwake.alarm:/oauth/callback',
  };
}

export function createFakeAccountServices(clock: FakeClock) {
  const accountServer = new FakeAccountServer(clock);
  return {
    apiBaseUrl: 'https://api.example.com' as string | null,
    accountServer,
    network: new FakeNetwork(accountServer),
    keychain: new FakeKeychain(),
    authorizationBrowser: { requestGrant: jest.fn(requestGrant) },
  };
}
