import type { ReactElement } from 'react';

interface PanelButtonProps {
  label: string;
  onClick: () => void;
  disabled?: boolean;
}

export function PanelButton({
  label,
  onClick,
  disabled,
}: PanelButtonProps): ReactElement {
  return (
    <button
      type="button"
      className="panel-button"
      disabled={disabled}
      onClick={() => onClick()}
    >
      {label}
    </button>
  );
}
