import { type Entitlement, FREE_ENTITLEMENT } from '../../models/Entitlement';
import { getProEnd, isProAt } from './access';

/** Returns `current` updated with the store's answer, which never shortens a local trial. */
export function mergeStoreEntitlement(
  current: Entitlement,
  reported: Entitlement,
  now: Date,
): Entitlement {
  const { lifetimeTrialStartedAt } = current;
  const trialEnd = current.source === 'localTrial' ? getProEnd(current) : null;

  if (isProAt(reported, trialEnd ?? now)) {
    return { ...reported, lifetimeTrialStartedAt };
  }
  if (trialEnd !== null || !isProAt(current, now)) {
    return current;
  }
  // Alarms rang until now, even if the store's end is earlier. An earlier
  // expiresAt would put the "alarm is off" notification in the past.
  return {
    ...FREE_ENTITLEMENT,
    expiresAt: now.toISOString(),
    lifetimeTrialStartedAt,
  };
}
