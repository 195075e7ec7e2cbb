import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { runAndSettle } from '../support/renderApp';
import { renderSettings } from '../support/settingsNavigation';

const MESSAGE = 'No purchases to restore';

async function renderMessage() {
  const app = await renderSettings();
  await app.press('Restore purchases');
  return app;
}

function advanceTimers(durationMs: number) {
  return runAndSettle(() => jest.advanceTimersByTime(durationMs));
}

describe('a snackbar', () => {
  it('disappears after its timeout', async () => {
    await renderMessage();

    await advanceTimers(4000);

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  it('can be hidden before its timeout', async () => {
    const app = await renderMessage();

    await app.press('Hide message');

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });

  it('is announced to screen readers', async () => {
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await renderMessage();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      MESSAGE,
    );
  });
});

describe('a repeated message', () => {
  it('restarts the timeout', async () => {
    const app = await renderMessage();
    await advanceTimers(2000);

    await app.press('Restore purchases');
    await advanceTimers(2000);

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });

  it('disappears after its timeout', async () => {
    const app = await renderMessage();

    await app.press('Restore purchases');
    await advanceTimers(4000);

    expect(screen.queryByText(MESSAGE)).toBeNull();
  });
});
