import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { RoundIconButton } from '../../../components/RoundIconButton';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import type { AlarmRowActions } from '../hooks/useAlarmRowActions';
import type { AlarmRowModel } from '../services/alarmRowModel';
import { AlarmDetails } from './AlarmDetails';
import { AlarmRowNotices } from './AlarmRowNotices';
import { AlarmToggle } from './AlarmToggle';

export interface AlarmCardProps {
  model: AlarmRowModel;
  actions: AlarmRowActions;
  disabled: boolean;
  onShowOptions: (alarmId: string) => void;
}

export function AlarmCard({
  model,
  actions,
  disabled,
  onShowOptions,
}: AlarmCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={styles.main}>
        {/* The Pressable of gesture-handler does not forward accessibility actions on iOS. */}
        <Pressable
          role="button"
          disabled={disabled}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'delete') {
              actions.requestDeletion(model.id);
            }
          }}
          onPress={() => actions.openEditor(model.id)}
          onLongPress={() => onShowOptions(model.id)}
          style={({ pressed }) => [styles.details, pressed && styles.pressed]}
        >
          <AlarmDetails model={model} />
        </Pressable>
        <View style={styles.controls}>
          <AlarmToggle model={model} actions={actions} disabled={disabled} />
          <RoundIconButton
            icon="dots-horizontal"
            disabled={disabled}
            label={t('alarms.optionsLabel', { name: model.name })}
            onPress={() => onShowOptions(model.id)}
          />
        </View>
      </View>
      <AlarmRowNotices model={model} actions={actions} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card },
  main: { flexDirection: 'row' },
  details: {
    flex: 1,
    paddingStart: spacing.lg + spacing.xs,
    paddingEnd: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
  },
  pressed: { opacity: 0.6 },
  controls: {
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingEnd: spacing.lg + spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
