import { usePreventRemove } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';

import { draftAtom } from '../../../atoms/draftAtoms';
import { setHintAtom } from '../../../atoms/photoActions';
import { DarkThemeScope } from '../../../components/DarkThemeScope';
import { useBackAction } from '../../../components/useBackAction';
import { MatchCheck } from '../components/MatchCheck';
import { PhotoReview } from '../components/PhotoReview';
import { ReferenceCamera } from '../components/ReferenceCamera';

/** Each capture and keystroke goes straight into the draft, so leaving loses nothing. */
export function PhotoSetupScreen(): ReactElement | null {
  const draft = useAtomValue(draftAtom);
  const setHint = useSetAtom(setHintAtom);
  const [step, setStep] = useState<'review' | 'retake' | 'check'>('review');
  const backAction = useBackAction();

  usePreventRemove(step !== 'review', () => setStep('review'));

  if (draft === null) {
    return null;
  }
  if (draft.photo === null || step === 'retake') {
    return (
      <DarkThemeScope>
        <ReferenceCamera
          draftId={draft.id}
          exitAction={backAction}
          onStored={() => setStep('review')}
        />
      </DarkThemeScope>
    );
  }
  if (step === 'check') {
    return (
      <DarkThemeScope>
        <MatchCheck photo={draft.photo} exitAction={backAction} />
      </DarkThemeScope>
    );
  }
  return (
    <PhotoReview
      photo={draft.photo}
      backAction={backAction}
      onHintChange={setHint}
      onRetake={() => setStep('retake')}
      onCheck={() => setStep('check')}
    />
  );
}
