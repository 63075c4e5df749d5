import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { startLocationUpdatesAsync, stopLocationUpdatesAsync } from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';

import { createNativeLocation } from '../../test/factories/nativeLocation';
import { backgroundAdapter, defineBackgroundTasks } from './background.adapter';

jest.mock('expo-background-task');
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const handlers = { onRefresh: jest.fn(), onFix: jest.fn() };

function runTask(taskName: string, body: object = {}) {
  const definition = jest.mocked(defineTask).mock.calls.find(([name]) => name === taskName);
  return definition?.[1](body as never);
}

beforeEach(() => {
  jest.resetAllMocks();
  defineBackgroundTasks(handlers);
});

describe('backgroundAdapter', () => {
  it('registers the refresh task at the shortest interval', async () => {
    await backgroundAdapter.startPeriodicRefresh();

    expect(registerTaskAsync).toHaveBeenCalledWith('refresh-notices', { minimumInterval: 15 });
  });

  it('starts location updates that never pause, in a foreground service', async () => {
    await backgroundAdapter.startLocationUpdates({ title: 'Shirube', body: 'Watching' });

    expect(startLocationUpdatesAsync).toHaveBeenCalledWith(
      'track-current-mesh',
      expect.objectContaining({
        pausesUpdatesAutomatically: false,
        distanceInterval: 0,
        foregroundService: { notificationTitle: 'Shirube', notificationBody: 'Watching' },
      }),
    );
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    'stops location updates only if they run (running: %p)',
    async (isRunning, expectedCallCount) => {
      jest.mocked(isTaskRegisteredAsync).mockResolvedValue(isRunning);

      await backgroundAdapter.stopLocationUpdates();

      expect(stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCallCount);
    },
  );
});

describe('background tasks', () => {
  it('reports a completed refresh as a success', async () => {
    handlers.onRefresh.mockResolvedValue(undefined);

    expect(await runTask('refresh-notices')).toBe(BackgroundTaskResult.Success);
  });

  it('reports a rejected refresh as a failure', async () => {
    handlers.onRefresh.mockRejectedValue(new Error('disk is full'));

    expect(await runTask('refresh-notices')).toBe(BackgroundTaskResult.Failed);
  });

  it('handles only the latest location of a batch', async () => {
    const locations = [
      createNativeLocation({ latitude: 34 }),
      createNativeLocation({ latitude: 35 }),
    ];

    await runTask('track-current-mesh', { data: { locations }, error: null });

    expect(handlers.onFix.mock.calls).toMatchObject([[{ lat: 35 }]]);
  });

  it('handles no fix after a location error', async () => {
    await runTask('track-current-mesh', { data: null, error: { message: 'denied' } });

    expect(handlers.onFix).not.toHaveBeenCalled();
  });
});
