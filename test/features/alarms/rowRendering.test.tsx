import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { getLocalTime } from '../../../src/core/time/wallClock';
import { buildAlarm } from '../../support/builders';
import { renderApp } from '../../support/renderApp';

function renderThousandAlarms() {
  const alarms = Array.from({ length: 1000 }, (_, index) =>
    buildAlarm({
      id: `alarm-${index}`,
      time: getLocalTime(addMinutes(new Date('2027-01-15T01:00'), index)),
    }),
  );
  return renderApp({ alarms });
}

function getRowProps() {
  return screen.getAllByRole('switch').map(({ props }) => props);
}

/** A row that renders gives its host elements new props objects. */
async function listRowsRenderedBy(action: () => Promise<void>) {
  const previousProps = getRowProps();
  await action();
  return getRowProps()
    .filter(props => !previousProps.includes(props))
    .map(props => props.accessibilityLabel);
}

describe('a list of 1,000 alarms', () => {
  it('mounts only the first rows', async () => {
    await renderThousandAlarms();

    expect(getRowProps().length).toBeLessThan(30);
  });

  it('re-renders exactly one row when one alarm is toggled', async () => {
    const app = await renderThousandAlarms();

    const rowNames = await listRowsRenderedBy(() =>
      app.press('1:00 AM alarm', 'switch'),
    );

    expect(rowNames).toEqual(['1:00 AM alarm']);
  });

  it('re-renders no row when the clock ticks', async () => {
    const app = await renderThousandAlarms();

    const rowNames = await listRowsRenderedBy(() => app.advanceClock(60_000));

    expect(rowNames).toEqual([]);
  });
});
