import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';

import { permissionAdapter } from './permission.adapter';

jest.mock('expo-camera');
jest.mock('expo-linking');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.resetAllMocks());

describe('permissionAdapter', () => {
  it.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  ])('reads %j as %s', async (response, expectedStatus) => {
    jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response as never);

    expect(await permissionAdapter.getStatus('notifications')).toBe(expectedStatus);
  });

  it.each([
    ['location', Location.requestForegroundPermissionsAsync],
    ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
    ['camera', Camera.requestCameraPermissionsAsync],
    ['notifications', Notifications.requestPermissionsAsync],
  ] as const)('shows the prompt for %s', async (kind, showPrompt) => {
    jest.mocked(showPrompt).mockResolvedValue({ status: 'granted' } as never);

    expect(await permissionAdapter.requestPermission(kind)).toBe('granted');
  });
});
