import { watchHeadingAsync } from 'expo-location';
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { sensorAdapter } from './sensor.adapter';

jest.mock('expo-location');
jest.mock('expo-sensors', () => ({
  Accelerometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
  Magnetometer: { addListener: jest.fn(), setUpdateInterval: jest.fn() },
}));

const remove = jest.fn();

function emitVector(sensor: typeof Accelerometer | typeof Magnetometer, y: number) {
  jest.mocked(sensor.addListener).mock.lastCall?.[0]({ x: 0, y, z: 0, timestamp: 0 });
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(watchHeadingAsync).mockResolvedValue({ remove });
  jest.mocked(Accelerometer.addListener).mockReturnValue({ remove });
  jest.mocked(Magnetometer.addListener).mockReturnValue({ remove });
});

describe('sensorAdapter', () => {
  it('reports the magnetic heading, not the true heading', () => {
    const onSample = jest.fn();
    sensorAdapter.watchHeading(onSample, jest.fn());

    jest
      .mocked(watchHeadingAsync)
      .mock.lastCall?.[0]({ magHeading: 3, trueHeading: -4.5, accuracy: 2 });

    expect(onSample).toHaveBeenCalledWith({ magneticHeadingDeg: 3, accuracyGrade: 2 });
  });

  it('drops an invalid heading', () => {
    const onSample = jest.fn();
    sensorAdapter.watchHeading(onSample, jest.fn());

    jest
      .mocked(watchHeadingAsync)
      .mock.lastCall?.[0]({ magHeading: -1, trueHeading: -1, accuracy: 0 });

    expect(onSample).not.toHaveBeenCalled();
  });

  it('points gravity at the ground for an upright phone', () => {
    const onSample = jest.fn();
    sensorAdapter.watchMotion(onSample);

    emitVector(Accelerometer, Platform.OS === 'android' ? 1 : -1);
    emitVector(Magnetometer, -35);

    expect(onSample.mock.calls).toMatchObject([
      [{ gravity: { y: -9.81 }, magneticField: { y: -35 } }],
    ]);
  });

  it('reports no motion sample before gravity is known', () => {
    const onSample = jest.fn();
    sensorAdapter.watchMotion(onSample);

    emitVector(Magnetometer, -35);

    expect(onSample).not.toHaveBeenCalled();
  });

  it('stops both motion sensors on unsubscribe', () => {
    const unsubscribe = sensorAdapter.watchMotion(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(2);
  });
});
