import { screen } from '@testing-library/react-native';

import { createPoint } from '../factories';
import { renderGuidanceScreen, updateDeviceAndRefresh } from '../support/guidance';

describe('acceptance check 4: moving to within 15 m of the target', () => {
  it('shows Arrived at the next refresh', async () => {
    const app = await renderGuidanceScreen('Compass', { device: { connectionType: 'none' } });

    await updateDeviceAndRefresh(app, { position: createPoint(285) });

    expect(screen.getByRole('heading', { name: 'Arrived' })).toBeOnTheScreen();
  });
});
