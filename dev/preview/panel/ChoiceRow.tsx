import type { ReactElement } from 'react';

interface ChoiceRowProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Partial<Record<Value, string>>;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <div className="control-row" role="radiogroup" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {(Object.keys(optionLabels) as Value[]).map((option) => (
          <label key={option}>
            <input
              type="radio"
              name={label}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {optionLabels[option]}
          </label>
        ))}
      </div>
    </div>
  );
}
