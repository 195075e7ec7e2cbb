import type { ReactElement } from 'react';

import type { IconName } from '../../../components/AppIcon';
import { ListRow } from '../../../components/ListRow';
import { ToggleSwitch } from '../../../components/ToggleSwitch';
import { useReportError } from '../../../hooks/useReportError';

interface ToggleRowProps {
  icon: IconName;
  title: string;
  description: string;
  value: boolean;
  onValueChange: (value: boolean) => Promise<void>;
}

export function ToggleRow({
  value,
  onValueChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const reportError = useReportError();

  return (
    <ListRow
      {...rowProps}
      trailing={
        <ToggleSwitch
          label={rowProps.title}
          value={value}
          onValueChange={nextValue => {
            onValueChange(nextValue).catch(reportError);
          }}
        />
      }
    />
  );
}
