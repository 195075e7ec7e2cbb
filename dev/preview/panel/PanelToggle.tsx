import { type ReactElement, useId } from 'react';

interface PanelToggleProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function PanelToggle({
  label,
  checked,
  onChange,
}: PanelToggleProps): ReactElement {
  const inputId = useId();

  return (
    <div className="panel-field">
      <label htmlFor={inputId}>{label}</label>
      <input
        id={inputId}
        type="checkbox"
        checked={checked}
        onChange={event => onChange(event.target.checked)}
      />
    </div>
  );
}
