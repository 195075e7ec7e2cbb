import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import type { Entitlement } from '../../models/Entitlement';
import { i18n } from '../i18n/i18n';

export interface EntitlementDescription {
  /** Such as "Pro trial". */
  planName: string;
  /** Such as "Ends January 19". */
  status: string;
}

function describeStatus(
  { pro, expiresAt, willRenew }: Entitlement,
  now: Date,
): string {
  if (expiresAt === null) {
    return i18n.t(pro ? 'paywall.status.permanent' : 'paywall.status.free');
  }
  const date = format(
    expiresAt,
    isSameYear(expiresAt, now) ? 'MMMM d' : 'MMMM d, yyyy',
  );
  if (!pro) {
    return i18n.t('paywall.status.ended', { date });
  }
  return i18n.t(willRenew ? 'paywall.status.renews' : 'paywall.status.ends', {
    date,
  });
}

export function describeEntitlement(
  entitlement: Entitlement,
  now: Date,
): EntitlementDescription {
  return {
    planName: i18n.t(`paywall.sources.${entitlement.source}`),
    status: describeStatus(entitlement, now),
  };
}
