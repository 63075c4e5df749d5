import { screen } from '@testing-library/react-native';

import { createFacility, createPoint } from '../factories';
import { renderApp } from '../renderApp';
import { listFacilityRowNames } from '../support/facilityRows';

describe('acceptance check 1: Nearby at a test point', () => {
  it('lists facilities by distance, starting with the nearest seeded one', async () => {
    const facilities = [
      createFacility({ id: 'far', name: '北中学校', ...createPoint(2000, 0) }),
      createFacility({ id: 'nearest', name: '西公民館', ...createPoint(150, 270) }),
      createFacility({ id: 'middle', name: '南小学校', ...createPoint(700, 180) }),
    ];

    await renderApp({ pack: { facilities } });

    expect(screen.getByRole('heading', { name: 'Nearby' })).toBeVisible();
    expect(listFacilityRowNames()).toEqual(['西公民館', '南小学校', '北中学校']);
  });
});
