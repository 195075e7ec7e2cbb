import type { ReactElement } from 'react';

import { ScreenHeader } from './ScreenHeader';
import { useBackAction } from './useBackAction';

interface BackHeaderProps {
  title?: string;
}

/** The header of a pushed screen, with a button that returns to the previous one. */
export function BackHeader({ title }: BackHeaderProps): ReactElement {
  const backAction = useBackAction();

  return <ScreenHeader title={title} leadingAction={backAction} />;
}
