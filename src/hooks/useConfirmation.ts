import { type ComponentProps, useCallback, useState } from 'react';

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

  const dialogProps = request && {
    ...request.content,
    visible: request.isConfirmed === null,
    onConfirm: (): void => setRequest({ ...request, isConfirmed: true }),
    onCancel: (): void => setRequest({ ...request, isConfirmed: false }),
    onHidden: (): void => {
      setRequest(null);
      request.resolve(request.isConfirmed === true);
    },
  };
  return { dialogProps, requestConfirmation };
}
