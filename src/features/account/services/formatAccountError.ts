import { secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';

import { ApiError } from '../../../core/api/ApiError';

export function formatAccountError(error: Error, t: TFunction): string {
  if (!(error instanceof ApiError)) {
    return t('account.errors.unexpected');
  }
  switch (error.code) {
    case 'invalid_code':
      return t('account.errors.invalidCode');
    case 'too_many_attempts':
      return t('account.errors.tooManyAttempts');
    case 'rate_limited':
      return t('account.errors.rateLimited', {
        minutes: Math.ceil((error.retryAfterSeconds ?? 1) / secondsInMinute),
      });
    case 'network_error':
      return t('account.errors.offline');
    case 'timeout':
      return t('account.errors.timeout');
    case 'provider_not_configured':
      return t('account.errors.providerNotConfigured');
    case 'provider_unavailable':
      return t('account.errors.providerUnavailable');
    case 'internal_error':
    case 'service_unavailable':
    case 'unexpected_response':
      return t('account.errors.server');
    default:
      return t('account.errors.unexpected');
  }
}
