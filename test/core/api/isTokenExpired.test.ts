import { isTokenExpired } from '../../../src/core/api/isTokenExpired';
import { buildToken } from '../../fakes/FakeAccountServer';

const NOW_SECONDS = 1_800_000_000;
const NOW = new Date(NOW_SECONDS * 1000);

it.each([
  ['expires in one second', buildToken({ exp: NOW_SECONDS + 1 }), false],
  ['expires now', buildToken({ exp: NOW_SECONDS }), true],
  ['has no expiry', buildToken({}), true],
  ['is not a JWT', 'token', true],
])('checks the expiry of a token that %s', (_name, token, expected) => {
  expect(isTokenExpired(token, NOW)).toBe(expected);
});
