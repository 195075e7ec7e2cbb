import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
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
import { SwipeToDelete } from './SwipeToDelete';

interface AlarmRowProps {
  model: AlarmRowModel;
  actions: AlarmRowActions;
  onShowOptions: (alarmId: string) => void;
}

function AlarmCard({
  model,
  actions,
  onShowOptions,
}: AlarmRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <SwipeToDelete onSwipe={() => actions.requestDeletion(model.id)}>
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <View style={styles.main}>
          {/* The Pressable of gesture-handler does not forward accessibility actions on iOS. */}
          <Pressable
            role="button"
            accessibilityActions={[
              { name: 'delete', label: t('common.delete') },
            ]}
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
            <AlarmToggle model={model} actions={actions} />
            <RoundIconButton
              icon="dots-horizontal"
              label={t('alarms.optionsLabel', { name: model.name })}
              onPress={() => onShowOptions(model.id)}
            />
          </View>
        </View>
        <AlarmRowNotices model={model} actions={actions} />
      </View>
    </SwipeToDelete>
  );
}

/** `model` is a new object at each render of the list, so props are compared by value. */
export const AlarmRow = memo(AlarmCard, isEqual);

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
