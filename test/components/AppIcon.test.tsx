import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { screen } from '@testing-library/react-native';
import { Icon } from 'react-native-paper';

import { AppIcon } from '../../src/components/AppIcon';
import { renderWithTheme } from './renderWithTheme';

const ALARM_GLYPH = String.fromCodePoint(glyphMap.alarm);

describe.each([
  ['AppIcon', <AppIcon name="alarm" />],
  ["Paper's Icon", <Icon source="alarm" size={24} />],
])('%s', (_name, icon) => {
  it('renders a glyph that screen readers skip', () => {
    renderWithTheme(icon);

    expect(
      screen.getByText(ALARM_GLYPH, { includeHiddenElements: true }),
    ).not.toBeVisible();
  });
});
