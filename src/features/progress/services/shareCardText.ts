import { i18n } from '../../../core/i18n/i18n';
import type { Streaks } from '../../../core/progress/streaks';
import type { ProgressSummary } from '../../../core/progress/summarizeProgress';
import { formatLocalDate } from './formatting';

/** The month's jumps, or its mornings if only photo and code alarms rang. */
export function getCardHeadline({ month, today }: ProgressSummary): {
  count: number;
  caption: string;
} {
  const countsMornings = month.jumpCount === 0 && month.wokeCount > 0;
  const count = countsMornings ? month.wokeCount : month.jumpCount;
  const caption = i18n.t(
    countsMornings
      ? 'progress.share.morningsInMonth'
      : 'progress.share.jumpsInMonth',
    { count, month: formatLocalDate(today, 'MMMM') },
  );
  return { count, caption };
}

/** Names the longer of the two streaks, or returns null if there is none. */
export function getCardStreakLabel({
  currentDayCount,
  alarmMorningCount,
}: Streaks): string | null {
  if (alarmMorningCount > currentDayCount) {
    return i18n.t('progress.streak.alarmMornings', {
      count: alarmMorningCount,
    });
  }
  return currentDayCount > 0
    ? i18n.t('progress.share.dayStreak', { dayCount: currentDayCount })
    : null;
}
