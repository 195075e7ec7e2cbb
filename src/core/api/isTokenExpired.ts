import { fromUnixTime } from 'date-fns/fromUnixTime';
import { jwtDecode } from 'jwt-decode';

/** A token that has no readable expiry counts as expired. */
export function isTokenExpired(token: string, now: Date): boolean {
  try {
    const { exp } = jwtDecode(token);
    return exp === undefined || fromUnixTime(exp) <= now;
  } catch {
    return true;
  }
}
