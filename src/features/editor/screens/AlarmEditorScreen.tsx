import type { ReactElement } from 'react';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { AlarmForm } from '../components/AlarmForm';
import { useDraftLifecycle } from '../hooks/useDraftLifecycle';

export function AlarmEditorScreen(): ReactElement {
  const { dialogProps, requestConfirmation } = useConfirmation();
  const draft = useDraftLifecycle(requestConfirmation);

  return (
    <>
      {draft && (
        <AlarmForm
          key={draft.id}
          draft={draft}
          requestConfirmation={requestConfirmation}
        />
      )}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </>
  );
}
