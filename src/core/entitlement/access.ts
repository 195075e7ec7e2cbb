import type { Entitlement } from '../../models/Entitlement';
import type { TaskType } from '../../models/Task';

export function requiresPro(taskType: TaskType): boolean {
  return taskType !== 'jump';
}

export function isSubscription({ source }: Entitlement): boolean {
  return source === 'monthly' || source === 'yearly';
}

/** The instant at which Pro ends or ended. Null if no end is known. */
export function getProEnd({ expiresAt, willRenew }: Entitlement): Date | null {
  return expiresAt === null || willRenew ? null : new Date(expiresAt);
}

export function isProAt(entitlement: Entitlement, instant: Date): boolean {
  const proEnd = getProEnd(entitlement);
  return entitlement.pro && (proEnd === null || instant < proEnd);
}

export function isTaskLocked(
  taskType: TaskType,
  entitlement: Entitlement,
  instant: Date,
): boolean {
  return requiresPro(taskType) && !isProAt(entitlement, instant);
}

/** Records a passed end, so that moving the clock back cannot restore Pro. */
export function expireEntitlement(
  entitlement: Entitlement,
  now: Date,
): Entitlement {
  return entitlement.pro && !isProAt(entitlement, now)
    ? { ...entitlement, pro: false, source: 'none' }
    : entitlement;
}
