import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import {
  alarmsAtom,
  entitlementAtom,
  nowAtom,
} from '../../../atoms/stateAtoms';
import { getDraftOccurrence } from '../../../core/alarm/draftRules';
import { isTaskLocked } from '../../../core/entitlement/access';
import { isOnceOnly } from '../../../core/schedule/occurrences';
import { formatCountdown } from '../../../core/time/formatting';
import type { AlarmDraft } from '../../../models/AlarmDraft';
import { useAppTheme } from '../../../theme/useAppTheme';

interface DraftCountdownProps {
  draft: AlarmDraft;
}

export function DraftCountdown({ draft }: DraftCountdownProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const now = useAtomValue(nowAtom);
  const entitlement = useAtomValue(entitlementAtom);
  const savedAlarm = useAtomValue(alarmsAtom).find(({ id }) => id === draft.id);
  const instant = getDraftOccurrence(draft, savedAlarm, now);
  const willBeLocked = isTaskLocked(draft.taskType, entitlement, instant);
  const color = willBeLocked ? colors.error : colors.primary;

  function getMessage(): string {
    if (isTaskLocked(draft.taskType, entitlement, now)) {
      return t('alarms.locked');
    }
    if (willBeLocked) {
      return t('alarms.proEnding');
    }
    return t(isOnceOnly(draft) ? 'editor.ringsOnceIn' : 'alarms.ringsIn', {
      countdown: formatCountdown(instant, now),
    });
  }

  return (
    <Text variant="labelMedium" style={[styles.message, { color }]}>
      {getMessage()}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { textAlign: 'center' },
});
