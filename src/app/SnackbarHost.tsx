import { atom, useAtom, useAtomValue } from 'jotai';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { navigationStateAtom } from '../atoms/navigationAtoms';
import { snackbarAtom } from '../atoms/snackbarAtoms';
import { activeSessionAtom } from '../atoms/stateAtoms';
import { radius, spacing } from '../theme/spacing';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and the floating add button. */
const TAB_SCREEN_OFFSET = 160;

const isRingingAtom = atom(get => get(activeSessionAtom) !== null);
const isTabScreenVisibleAtom = atom(get => !get(navigationStateAtom)?.index);

export function SnackbarHost(): ReactElement | null {
  const [message, setMessage] = useAtom(snackbarAtom);
  const isRinging = useAtomValue(isRingingAtom);
  const isTabScreenVisible = useAtomValue(isTabScreenVisibleAtom);

  // A message would cover the task's button, and be out of date afterwards.
  useEffect(() => {
    if (isRinging) {
      setMessage(null);
    }
  }, [isRinging, message, setMessage]);

  if (message === null || isRinging) {
    return null;
  }
  return (
    <Snackbar
      key={message.text}
      visible
      action={message.action}
      duration={message.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      onDismiss={() =>
        setMessage(current => (current === message ? null : current))
      }
      wrapperStyle={isTabScreenVisible && styles.aboveTabBar}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveTabBar: { bottom: TAB_SCREEN_OFFSET },
  snackbar: { marginHorizontal: spacing.lg, borderRadius: radius.md },
});
