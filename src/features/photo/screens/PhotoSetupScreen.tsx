import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { draftAtom } from '../../../atoms/draftAtoms';
import { setHintAtom } from '../../../atoms/photoActions';
import type { ComponentAction } from '../../../components/ComponentAction';
import { DarkThemeScope } from '../../../components/DarkThemeScope';
import { MatchCheck } from '../components/MatchCheck';
import { PhotoReview } from '../components/PhotoReview';
import { ReferenceCamera } from '../components/ReferenceCamera';

/** Each capture and keystroke goes straight into the draft, so leaving loses nothing. */
export function PhotoSetupScreen(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = useAtomValue(draftAtom);
  const setHint = useSetAtom(setHintAtom);
  const [step, setStep] = useState<'review' | 'retake' | 'check'>('review');
  const backAction: Required<ComponentAction> = {
    icon: 'arrow-left',
    label: t('common.back'),
    onPress: () => navigation.goBack(),
  };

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
