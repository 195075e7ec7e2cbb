import { type ChangeEvent, type ReactElement, useId } from 'react';

interface PanelFileInputProps {
  label: string;
  accept: string;
  onSelect: (file: File) => void;
}

export function PanelFileInput({
  label,
  accept,
  onSelect,
}: PanelFileInputProps): ReactElement {
  const inputId = useId();

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) {
      onSelect(file);
    }
    // Without a reset, selecting the same file again fires no change event.
    target.value = '';
  }

  return (
    <div className="panel-field">
      <label htmlFor={inputId}>{label}</label>
      <input id={inputId} type="file" accept={accept} onChange={handleChange} />
    </div>
  );
}
