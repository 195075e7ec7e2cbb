import { fireEvent, screen } from '@testing-library/react-native';

import { SegmentedChoice } from '../../src/components/SegmentedChoice';
import { renderWithTheme } from './renderWithTheme';

function renderChoice(onValueChange = jest.fn()) {
  const options = [
    { value: 'balanced', label: 'Balanced' },
    { value: 'strict', label: 'Strict' },
  ];
  renderWithTheme(
    <SegmentedChoice
      label="Difficulty"
      options={options}
      value="balanced"
      onValueChange={onValueChange}
    />,
  );
}

describe('SegmentedChoice', () => {
  it('marks only the selected option as checked', () => {
    renderChoice();

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      'Balanced',
    );
  });

  it('reports the value of the pressed option', () => {
    const onValueChange = jest.fn();
    renderChoice(onValueChange);

    fireEvent.press(screen.getByRole('radio', { name: 'Strict' }));

    expect(onValueChange).toHaveBeenCalledWith('strict');
  });
});
