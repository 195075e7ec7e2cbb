import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import type { AlarmRowActions } from '../hooks/useAlarmRowActions';
import type { AlarmRowModel } from '../services/alarmRowModel';

interface AlarmOptionsSheetProps {
  model: AlarmRowModel;
  actions: AlarmRowActions;
  onHidden: () => void;
}

/** Opens on mount. The chosen action runs once the sheet is hidden, because iOS presents one modal at a time. */
export function AlarmOptionsSheet({
  model,
  actions,
  onHidden,
}: AlarmOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(true);
  const selectedActionRef = useRef<(() => void) | null>(null);

  function selectAction(action: () => void): void {
    selectedActionRef.current = action;
    setIsVisible(false);
  }

  function handleHidden(): void {
    onHidden();
    selectedActionRef.current?.();
  }

  return (
    <BottomSheet
      visible={isVisible}
      variant="rows"
      title={model.name}
      closeLabel={t('common.close')}
      onClose={() => setIsVisible(false)}
      onHidden={handleHidden}
    >
      {model.canSkip && (
        <ListRow
          icon="debug-step-over"
          title={t('alarms.options.skipNext')}
          description={model.nextDateText}
          onPress={() => selectAction(() => actions.skipNext(model.id))}
        />
      )}
      {model.hasSkippedOccurrence && (
        <ListRow
          icon="undo"
          title={t('alarms.options.undoSkip')}
          onPress={() => selectAction(() => actions.undoSkip(model.id))}
        />
      )}
      <ListRow
        icon="pencil-outline"
        title={t('alarms.options.edit')}
        onPress={() => selectAction(() => actions.openEditor(model.id))}
      />
      <ListRow
        destructive
        icon="delete-outline"
        title={t('common.delete')}
        onPress={() => selectAction(() => actions.requestDeletion(model.id))}
      />
    </BottomSheet>
  );
}
