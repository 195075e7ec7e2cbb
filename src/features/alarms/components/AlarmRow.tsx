import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';

import { AlarmCard, type AlarmCardProps } from './AlarmCard';
import { SwipeToDelete } from './SwipeToDelete';

function SwipeableAlarmCard(
  props: Omit<AlarmCardProps, 'disabled'>,
): ReactElement {
  const { actions, model } = props;

  return (
    <SwipeToDelete onSwipe={() => actions.requestDeletion(model.id)}>
      {isSwiping => <AlarmCard {...props} disabled={isSwiping} />}
    </SwipeToDelete>
  );
}

/** `model` is a new object at each render of the list, so props are compared by value. */
export const AlarmRow = memo(SwipeableAlarmCard, isEqual);
