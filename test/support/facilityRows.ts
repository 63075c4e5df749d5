import { screen } from '@testing-library/react-native';

/** A row's accessible name starts with the facility's name and includes its distance. */
const ROW_NAME_PATTERN = /, [\d.]+ k?m, /;

export function listFacilityRowNames(): string[] {
  return screen
    .queryAllByRole('button', { name: ROW_NAME_PATTERN })
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

export function getFacilityRow(facilityName: string) {
  return screen.getByRole('button', {
    name: new RegExp(`^${facilityName}.*${ROW_NAME_PATTERN.source}`),
  });
}
