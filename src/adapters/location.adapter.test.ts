import * as Location from 'expo-location';

import { createNativeLocation } from '../../test/factories/nativeLocation';
import { flushPromises } from '../../test/support/flushPromises';
import { convertToPositionFix, locationAdapter } from './location.adapter';

jest.mock('expo-location');

const library = jest.mocked(Location);
const remove = jest.fn();

beforeEach(() => {
  jest.resetAllMocks();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.watchPositionAsync.mockResolvedValue({ remove });
});

describe('locationAdapter', () => {
  it('reports each native location as a fix', () => {
    const onFix = jest.fn();
    locationAdapter.watchPosition(onFix, jest.fn());

    library.watchPositionAsync.mock.lastCall?.[1](createNativeLocation());

    expect(onFix).toHaveBeenCalledWith({
      lat: 34.42,
      lon: 138.03,
      accuracyM: 8,
      courseDeg: 90,
      speedMps: 1.2,
      timestampMs: 1_000,
    });
  });

  it('asks for a fix each second, also while standing still', () => {
    locationAdapter.watchPosition(jest.fn(), jest.fn());

    expect(library.watchPositionAsync.mock.lastCall?.[0]).toMatchObject({
      timeInterval: 1_000,
      distanceInterval: 0,
    });
  });

  it('removes a watch that is unsubscribed before it has started', async () => {
    const unsubscribe = locationAdapter.watchPosition(jest.fn(), jest.fn());

    unsubscribe();
    await flushPromises();

    expect(remove).toHaveBeenCalledTimes(1);
  });

  it('reports a watch that cannot start', async () => {
    const onError = jest.fn();
    library.watchPositionAsync.mockRejectedValue(new Error('not authorised'));

    locationAdapter.watchPosition(jest.fn(), onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledWith(new Error('not authorised'));
  });

  it('reports that location services are switched off', async () => {
    const onError = jest.fn();
    library.hasServicesEnabledAsync.mockResolvedValue(false);

    locationAdapter.watchPosition(jest.fn(), onError);
    await flushPromises();

    expect(onError).toHaveBeenCalledWith(new Error('location services are switched off'));
  });

  it('has no last known fix when the OS has none', async () => {
    library.getLastKnownPositionAsync.mockResolvedValue(null);

    expect(await locationAdapter.getLastKnownFix()).toBeNull();
  });

  it.each([
    [{ heading: -1 }, { courseDeg: null }],
    [{ heading: 0 }, { courseDeg: null }],
    [{ speed: -1 }, { speedMps: null }],
    [{ accuracy: 0 }, { accuracyM: null }],
  ])('reads %j as unknown', (coordinates, expectedFields) => {
    expect(convertToPositionFix(createNativeLocation(coordinates))).toMatchObject(expectedFields);
  });
});
