import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ComponentAction } from '../../../components/ComponentAction';
import type { PhotoRef } from '../../../models/PhotoRef';
import { ComparisonCamera } from './ComparisonCamera';

interface MatchCheckProps {
  photo: PhotoRef;
  exitAction: ComponentAction;
}

export function MatchCheck({
  photo,
  exitAction,
}: MatchCheckProps): ReactElement {
  const { t } = useTranslation();
  const [isMatch, setIsMatch] = useState(false);
  const doneAction = { label: t('common.done'), onPress: exitAction.onPress };

  return (
    <ComparisonCamera
      photo={photo}
      caption={t('photo.setup.check')}
      prompt={t('photo.setup.checkPrompt')}
      exitAction={exitAction}
      extraAction={isMatch ? doneAction : undefined}
      onResult={({ status }) => setIsMatch(status === 'match')}
    />
  );
}
