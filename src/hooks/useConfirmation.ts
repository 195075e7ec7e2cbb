import { type ComponentProps, useCallback, useEffect, useState } from 'react';

import type { ConfirmDialog } from '../components/ConfirmDialog';

export type ConfirmDialogProps = ComponentProps<typeof ConfirmDialog>;

type DialogContent = Pick<
  ConfirmDialogProps,
  'title' | 'body' | 'confirmLabel' | 'cancelLabel' | 'destructive'
>;

export type RequestConfirmation = (content: DialogContent) => Promise<boolean>;

interface ConfirmationRequest {
  content: DialogContent;
  /** Null until the user answers. */
  isConfirmed: boolean | null;
  resolve: (isConfirmed: boolean) => void;
}

interface Confirmation {
  /** Null while there is no dialog to render. */
  dialogProps: ConfirmDialogProps | null;
  /** Resolves after the exit animation, when it is safe to navigate or present another modal. */
  requestConfirmation: RequestConfirmation;
}

export function useConfirmation(): Confirmation {
  const [request, setRequest] = useState<ConfirmationRequest | null>(null);

  const requestConfirmation = useCallback<RequestConfirmation>(
    content =>
      new Promise(resolve =>
        setRequest({ content, isConfirmed: null, resolve }),
      ),
    [],
  );

  // A request that is replaced or unmounted before it resolves counts as cancelled.
  const resolveRequest = request?.resolve;
  useEffect(() => () => resolveRequest?.(false), [resolveRequest]);

  // The dialog stays pressable during its exit animation, so only the first answer counts.
  function recordAnswer(isConfirmed: boolean): void {
    setRequest(current =>
      current?.isConfirmed === null ? { ...current, isConfirmed } : current,
    );
  }

  const dialogProps = request && {
    ...request.content,
    visible: request.isConfirmed === null,
    onConfirm: (): void => recordAnswer(true),
    onCancel: (): void => recordAnswer(false),
    onHidden: (): void => {
      setRequest(null);
      request.resolve(request.isConfirmed === true);
    },
  };
  return { dialogProps, requestConfirmation };
}
