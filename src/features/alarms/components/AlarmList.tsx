import { atom, useAtomValue } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  firstDayOfWeekAtom,
  uses24HourClockAtom,
} from '../../../atoms/deviceStatusAtoms';
import { alarmStatusContextAtom } from '../../../atoms/readinessAtoms';
import { alarmsAtom } from '../../../atoms/stateAtoms';
import type { ComponentAction } from '../../../components/ComponentAction';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { RoundIconButton } from '../../../components/RoundIconButton';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { spacing } from '../../../theme/spacing';
import type { AlarmRowActions } from '../hooks/useAlarmRowActions';
import {
  type AlarmRowContext,
  createAlarmRowModel,
} from '../services/alarmRowModel';
import { sortAlarms } from '../services/sortAlarms';
import { AlarmListBanner } from './AlarmListBanner';
import { AlarmOptionsSheet } from './AlarmOptionsSheet';
import { AlarmRow } from './AlarmRow';
import { ClockHeader } from './ClockHeader';
import { PendingTestCard } from './PendingTestCard';

const ADD_BUTTON_SIZE = 60;
/** In viewport heights. The default of 21 would mount over a hundred swipeable rows. */
const WINDOW_SIZE = 5;

const sortedAlarmsAtom = atom(get => sortAlarms(get(alarmsAtom)));

const rowContextAtom = atom((get): AlarmRowContext => ({
  ...get(alarmStatusContextAtom),
  uses24HourClock: get(uses24HourClockAtom),
  firstDayOfWeek: get(firstDayOfWeekAtom),
}));

interface AlarmListProps {
  actions: AlarmRowActions;
}

export function AlarmList({ actions }: AlarmListProps): ReactElement {
  const { t } = useTranslation();
  const alarms = useAtomValue(sortedAlarmsAtom);
  const rowContext = useAtomValue(rowContextAtom);
  const [optionsAlarmId, setOptionsAlarmId] = useState<string | null>(null);
  const optionsAlarm = alarms.find(({ id }) => id === optionsAlarmId);
  const hasAlarms = alarms.length > 0;
  // In a short window the empty state's own button would be outside the viewport.
  const isAddButtonPinned = useIsShortWindow() && !hasAlarms;
  const addAction: Required<ComponentAction> = {
    label: t('alarms.add'),
    icon: 'plus',
    onPress: () => actions.openEditor(null),
  };

  return (
    <>
      <FlatList
        data={alarms}
        windowSize={WINDOW_SIZE}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <AlarmRow
              model={createAlarmRowModel(item, rowContext)}
              actions={actions}
              onShowOptions={setOptionsAlarmId}
            />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <ClockHeader hasAlarms={hasAlarms} />
            <AlarmListBanner />
            <PendingTestCard />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            title={t('alarms.emptyTitle')}
            body={t('alarms.emptyBody')}
            action={isAddButtonPinned ? undefined : addAction}
          />
        }
        contentContainerStyle={[
          styles.content,
          hasAlarms && styles.addButtonInset,
        ]}
      />
      {isAddButtonPinned && (
        <PillButton {...addAction} size="small" style={styles.pinnedButton} />
      )}
      {hasAlarms && (
        <RoundIconButton
          {...addAction}
          variant="accent"
          size={ADD_BUTTON_SIZE}
          style={styles.addButton}
        />
      )}
      {optionsAlarm && (
        <AlarmOptionsSheet
          model={createAlarmRowModel(optionsAlarm, rowContext)}
          actions={actions}
          onHidden={() => setOptionsAlarmId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  addButtonInset: { paddingBottom: ADD_BUTTON_SIZE + 2 * spacing.lg },
  header: { gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  pinnedButton: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  addButton: {
    position: 'absolute',
    end: spacing.lg,
    bottom: spacing.lg,
    borderRadius: ADD_BUTTON_SIZE / 3,
  },
});
