import { screen } from '@testing-library/react-native';

import { renderEditor } from '../../support/alarms';
import { buildAlarm, FIRST_OCCURRENCE } from '../../support/builders';
import type { RenderedApp } from '../../support/renderApp';

async function renderSoundSheet() {
  const app = await renderEditor({
    alarms: [buildAlarm()],
    now: '2027-01-15T06:29:00',
  });
  await app.press(/^Sound/);
  return app;
}

function selectSunrise(app: RenderedApp) {
  return app.press(/^Sunrise/, 'radio');
}

describe('the sound preview', () => {
  it('is silent until a sound is selected', async () => {
    const app = await renderSoundSheet();

    expect(app.device.previewPlayer.playingFileName).toBeNull();
  });

  it('plays the selected sound', async () => {
    const app = await renderSoundSheet();
    await app.press(/^Twin bell/, 'radio');

    await selectSunrise(app);

    expect(app.device.previewPlayer.playingFileName).toBe('sunrise.wav');
  });

  it.each<[string, (app: RenderedApp) => Promise<void>]>([
    ['the sound is selected again', selectSunrise],
    ['Done is pressed', app => app.press('Done')],
    ['10 seconds pass', app => app.advanceClock(10_000)],
    ['the app enters the background', app => app.setAppState('background')],
  ])('stops when %s', async (_name, triggerEvent) => {
    const app = await renderSoundSheet();
    await selectSunrise(app);

    await triggerEvent(app);

    expect(app.device.previewPlayer.playingFileName).toBeNull();
  });

  it('stops when an alarm fires, and leaves the alarm sounding', async () => {
    const app = await renderSoundSheet();
    await app.setClock('2027-01-15T06:29:58');
    await selectSunrise(app);

    await app.setClock(FIRST_OCCURRENCE);

    expect(app.device.previewPlayer.playingFileName).toBeNull();
    expect(app.device.alarmPlayer.playingFileName).toBe('rising_loop.wav');
  });

  it('reports a sound that fails to play', async () => {
    const app = await renderSoundSheet();
    jest.spyOn(app.device.previewPlayer, 'play').mockRejectedValue(new Error());

    await selectSunrise(app);

    expect(screen.getByText(/^Couldn't play/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Playing/)).not.toBeOnTheScreen();
  });
});
