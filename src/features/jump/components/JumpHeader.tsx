import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ComponentAction } from '../../../components/ComponentAction';
import { PillButton } from '../../../components/PillButton';
import { StatusPill } from '../../../components/StatusPill';
import type { Difficulty } from '../../../models/Task';
import { spacing } from '../../../theme/spacing';

interface JumpHeaderProps {
  difficulty: Difficulty;
  exitAction?: ComponentAction;
}

export function JumpHeader({
  difficulty,
  exitAction,
}: JumpHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <StatusPill tone="sky" label={t(`difficulty.${difficulty}`)} />
      {exitAction && (
        <PillButton
          variant="plain"
          size="small"
          label={exitAction.label}
          onPress={exitAction.onPress}
          style={styles.exitButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  exitButton: { marginStart: 'auto', marginEnd: -spacing.sm },
});
