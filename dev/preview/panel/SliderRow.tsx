import type { ReactElement } from 'react';

interface SliderRowProps {
  label: string;
  value: number;
  min: number;
  max: number;
  unit: string;
  onChange: (value: number) => void;
}

export function SliderRow({ label, unit, onChange, ...rangeProps }: SliderRowProps): ReactElement {
  return (
    <div className="control-row">
      <span>{label}</span>
      <input
        {...rangeProps}
        type="range"
        aria-label={label}
        onChange={(event) => onChange(event.target.valueAsNumber)}
      />
      <span className="slider-value">{`${Math.round(rangeProps.value)}${unit}`}</span>
    </div>
  );
}
