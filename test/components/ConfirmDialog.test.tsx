import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmDialog } from '../../src/components/ConfirmDialog';
import { renderWithTheme } from './renderWithTheme';

jest.useFakeTimers();

function renderDialog({ visible = true } = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  renderWithTheme(
    <ConfirmDialog
      visible={visible}
      title="Delete this alarm?"
      confirmLabel="Delete"
      cancelLabel="Cancel"
      {...callbacks}
    />,
  );
  return callbacks;
}

describe('ConfirmDialog', () => {
  it('renders nothing while visible is false', () => {
    renderDialog({ visible: false });

    expect(screen.queryByText('Delete this alarm?')).toBeNull();
  });

  it.each([
    ['Delete', 'onConfirm'],
    ['Cancel', 'onCancel'],
  ] as const)('the %s button calls %s', (name, callbackName) => {
    const callbacks = renderDialog();

    fireEvent.press(screen.getByRole('button', { name }));

    expect(callbacks[callbackName]).toHaveBeenCalledTimes(1);
  });
});
