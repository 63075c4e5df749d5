import type { ReactElement } from 'react';

import type { Coordinate } from '@/types/api';

interface CoordinateFormProps {
  position: Coordinate | null;
  onSubmit: (position: Coordinate) => void;
}

export function CoordinateForm({ position, onSubmit }: CoordinateFormProps): ReactElement {
  const fieldProps = { type: 'number', step: 'any', required: true };

  return (
    <form
      key={JSON.stringify(position)}
      className="control-row"
      action={(fields) =>
        onSubmit({ lat: Number(fields.get('lat')), lon: Number(fields.get('lon')) })
      }>
      <input
        {...fieldProps}
        name="lat"
        aria-label="Latitude"
        placeholder="Latitude"
        min={-85}
        max={85}
        defaultValue={position?.lat.toFixed(6)}
      />
      <input
        {...fieldProps}
        name="lon"
        aria-label="Longitude"
        placeholder="Longitude"
        min={-180}
        max={180}
        defaultValue={position?.lon.toFixed(6)}
      />
      <button type="submit">Move</button>
    </form>
  );
}
