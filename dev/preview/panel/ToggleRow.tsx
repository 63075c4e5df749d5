import type { ReactElement } from 'react';

interface ToggleRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleRow({ label, isOn, onChange }: ToggleRowProps): ReactElement {
  return (
    <label className="control-row">
      <span>{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}
