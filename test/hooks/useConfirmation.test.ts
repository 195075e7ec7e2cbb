import { act, renderHook } from '@testing-library/react-native';

import { useConfirmation } from '../../src/hooks/useConfirmation';

function renderConfirmation() {
  const { result } = renderHook(useConfirmation);

  return {
    requestAnswer() {
      let answer!: Promise<boolean>;
      act(() => {
        answer = result.current.requestConfirmation({
          title: 'Delete this alarm?',
          confirmLabel: 'Delete',
        });
      });
      return answer;
    },
    fireDialogEvent(name: 'onConfirm' | 'onCancel' | 'onHidden') {
      act(() => result.current.dialogProps?.[name]?.());
    },
  };
}

describe('a confirmation', () => {
  it.each([
    ['onConfirm', 'onCancel', true],
    ['onCancel', 'onConfirm', false],
  ] as const)(
    'keeps the answer of %s when %s follows during the exit animation',
    async (firstEvent, secondEvent, expectedAnswer) => {
      const { requestAnswer, fireDialogEvent } = renderConfirmation();
      const answer = requestAnswer();

      fireDialogEvent(firstEvent);
      fireDialogEvent(secondEvent);
      fireDialogEvent('onHidden');

      expect(await answer).toBe(expectedAnswer);
    },
  );

  it('counts as cancelled when another request replaces it', async () => {
    const { requestAnswer, fireDialogEvent } = renderConfirmation();
    const answers = [requestAnswer(), requestAnswer()];

    fireDialogEvent('onConfirm');
    fireDialogEvent('onHidden');

    expect(await Promise.all(answers)).toEqual([false, true]);
  });
});
