import { fireEvent, screen } from '@testing-library/react-native';

import { PillButton } from '../../src/components/PillButton';
import { renderWithTheme } from './renderWithTheme';

describe('PillButton', () => {
  it('calls onPress without the press event', () => {
    const onPress = jest.fn();
    renderWithTheme(<PillButton label="Save" icon="check" onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(onPress).toHaveBeenCalledWith();
  });

  it.each([{ loading: true }, { disabled: true }])(
    'is disabled with %j',
    props => {
      renderWithTheme(
        <PillButton label="Save" onPress={jest.fn()} {...props} />,
      );

      expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    },
  );
});
