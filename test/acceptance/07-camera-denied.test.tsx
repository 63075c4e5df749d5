import { screen } from '@testing-library/react-native';

import { renderGuidanceScreen } from '../support/guidance';
import { queryCamera } from '../support/TestCameraView';

const CAMERA_DENIED = { device: { permissions: { camera: 'denied' } } } as const;

describe('acceptance check 7: AR with camera permission denied', () => {
  it('shows a message in place of the camera', async () => {
    await renderGuidanceScreen('Ar', CAMERA_DENIED);

    expect(screen.getByRole('heading', { name: 'Camera access is needed' })).toBeOnTheScreen();
    expect(queryCamera()).toBeNull();
  });

  it('opens the system settings from its button', async () => {
    const app = await renderGuidanceScreen('Ar', CAMERA_DENIED);

    await app.user.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(app.fakes.permissions.getSettingsOpenCount()).toBe(1);
  });
});
