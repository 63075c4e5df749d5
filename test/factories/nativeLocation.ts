import type { LocationObject, LocationObjectCoords } from 'expo-location';

export function createNativeLocation(
  overrides: Partial<LocationObjectCoords> = {},
): LocationObject {
  return {
    timestamp: 1_000,
    coords: {
      latitude: 34.42,
      longitude: 138.03,
      accuracy: 8,
      heading: 90,
      speed: 1.2,
      altitude: null,
      altitudeAccuracy: null,
      ...overrides,
    },
  };
}
