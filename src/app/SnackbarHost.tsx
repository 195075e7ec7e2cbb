import { atom, useAtom, useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';

import { navigationStateAtom } from '../atoms/navigationAtoms';
import { footerLayoutsAtom, snackbarAtom } from '../atoms/snackbarAtoms';
import { activeSessionAtom } from '../atoms/stateAtoms';
import { MessageSnackbar } from './MessageSnackbar';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** At the largest text size. */
const TAB_BAR_HEIGHT = 76;
/** The floating add button and its bottom margin. */
const ADD_BUTTON_INSET = 76;

const isRingingAtom = atom(get => get(activeSessionAtom) !== null);

/** The height of the fixed controls at the bottom of the screen. */
const bottomOffsetAtom = atom(get => {
  const footerHeights = get(footerLayoutsAtom).map(({ height }) => height);
  const isTabScreenVisible = !get(navigationStateAtom)?.index;
  return isTabScreenVisible
    ? TAB_BAR_HEIGHT + Math.max(ADD_BUTTON_INSET, ...footerHeights)
    : Math.max(0, ...footerHeights);
});

export function SnackbarHost(): ReactElement | null {
  const [message, setMessage] = useAtom(snackbarAtom);
  const isRinging = useAtomValue(isRingingAtom);
  const bottomOffset = useAtomValue(bottomOffsetAtom);

  // A message would cover part of the task, and be out of date afterwards.
  useEffect(() => {
    if (isRinging) {
      setMessage(null);
    }
  }, [isRinging, message, setMessage]);

  // Paper's own timeout does not restart when one message replaces another.
  useEffect(() => {
    if (message === null) {
      return;
    }
    const timeoutId = setTimeout(
      () => setMessage(null),
      message.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message, setMessage]);

  if (message === null || isRinging) {
    return null;
  }
  return (
    <MessageSnackbar
      key={message.text}
      message={message}
      bottomOffset={bottomOffset}
      onDismiss={() => setMessage(null)}
    />
  );
}
