import { fireEvent, screen } from '@testing-library/react-native';

import { ToggleSwitch } from '../../src/components/ToggleSwitch';
import { renderWithTheme } from './renderWithTheme';

describe('ToggleSwitch', () => {
  it.each([true, false])('reports the opposite of %s when pressed', value => {
    const onValueChange = jest.fn();
    renderWithTheme(
      <ToggleSwitch label="Work" value={value} onValueChange={onValueChange} />,
    );

    fireEvent.press(
      screen.getByRole('switch', { name: 'Work', checked: value }),
    );

    expect(onValueChange).toHaveBeenCalledWith(!value);
  });
});
