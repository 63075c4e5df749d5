import { screen } from '@testing-library/react-native';

import { createFacility, createPoint } from '../factories';
import { getArrowRotationDeg, renderGuidanceScreen } from '../support/guidance';

const OFFLINE_PHONE = {
  device: { connectionType: 'none', magneticHeadingDeg: 0 },
  pack: { facilities: [createFacility(createPoint(300, 70))] },
};

describe('acceptance check 3: the Compass offline, 300 m from a facility at a bearing of 70°', () => {
  it('points the arrow to within 10° of the bearing', async () => {
    await renderGuidanceScreen('Compass', OFFLINE_PHONE);

    expect(Math.abs(getArrowRotationDeg() - 70)).toBeLessThan(10);
  });

  it('reads 300 m', async () => {
    await renderGuidanceScreen('Compass', OFFLINE_PHONE);

    expect(screen.getByLabelText('300 metres')).toHaveTextContent('300 m');
  });
});
