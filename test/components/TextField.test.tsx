import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '../../src/components/TextField';
import { renderWithTheme } from './renderWithTheme';

describe('TextField', () => {
  it('reports typed text', () => {
    const onChangeText = jest.fn();
    renderWithTheme(<TextField label="Label" onChangeText={onChangeText} />);

    fireEvent.changeText(screen.getByLabelText('Label'), 'Work');

    expect(onChangeText).toHaveBeenCalledWith('Work');
  });

  it('shows errorMessage as an alert', () => {
    renderWithTheme(<TextField label="Email" errorMessage="Enter an email" />);

    expect(screen.getByRole('alert', { name: 'Enter an email' })).toBeVisible();
  });

  it('announces errorMessage to screen readers', () => {
    renderWithTheme(<TextField label="Email" errorMessage="No connection" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'No connection',
    );
  });
});
