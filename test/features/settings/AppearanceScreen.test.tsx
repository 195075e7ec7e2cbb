import { screen } from '@testing-library/react-native';

import { darkTheme } from '../../../src/theme/themes';
import { renderSettings } from '../../support/settingsNavigation';

it('choosing Dark changes the theme', async () => {
  const app = await renderSettings();
  await app.press('Appearance');

  await app.press('Dark', 'radio');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({
    color: darkTheme.colors.onSurface,
  });
});

it('choosing 24-hour changes the times on other screens', async () => {
  const app = await renderSettings();
  await app.press('Appearance');

  await app.press(/24-hour/, 'radio');
  await app.press('Back');

  expect(screen.getByText('A silent heads-up at 20:00')).toBeVisible();
});
