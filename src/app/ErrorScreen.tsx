import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';

interface ErrorScreenProps {
  title: string;
  body: string;
  onRetry: () => void;
}

export function ErrorScreen({
  title,
  body,
  onRetry,
}: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        title={title}
        body={body}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
