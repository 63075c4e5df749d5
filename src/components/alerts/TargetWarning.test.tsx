import { screen } from '@testing-library/react-native';

import {
  createEvacuationOrder,
  createFacility,
  createFacilityStatus,
} from '../../../test/factories';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';

async function renderTarget(screenName, options) {
  const app = await renderApp(options);
  await app.openScreen(screenName, { facilityId: 'shelter-1' });
  return app;
}

describe.each(['FacilityDetail', 'Route', 'Compass', 'Ar'])('%s', (screenName) => {
  it.each([
    ['closed', 'Closed (as of 14:05)'],
    ['full', 'Full (as of 14:05)'],
  ])('warns when the target is %s', async (openStatus, expectedText) => {
    await renderTarget(screenName, {
      backend: { facilityStatuses: [createFacilityStatus({ openStatus })] },
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('warns when the target is not listed for the active hazard', async () => {
    await renderTarget(screenName, {
      backend: { notices: [createEvacuationOrder({ hazardTypes: ['sediment'] })] },
    });

    expect(screen.getByText('Not listed for the current hazard: Landslide.')).toBeOnTheScreen();
  });
});

it('does not warn about an open facility that suits the hazard', async () => {
  await renderTarget('FacilityDetail', {
    backend: { notices: [createEvacuationOrder()], facilityStatuses: [createFacilityStatus()] },
  });

  expect(screen.queryByRole('alert')).toBeNull();
});

it('says "not stated" for a facility without hazard information', async () => {
  await renderTarget('FacilityDetail', {
    pack: { facilities: [createFacility({ hazards: [] })] },
    backend: { notices: [createEvacuationOrder()] },
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/Not stated whether it suits/);
});

it('keeps the warning when the connection drops', async () => {
  const app = await renderTarget('Compass', {
    backend: { facilityStatuses: [createFacilityStatus({ openStatus: 'full' })] },
  });

  await app.updateDevice({ connectionType: 'none' });

  expect(screen.getByText('Full (as of 14:05)')).toBeOnTheScreen();
});

it('tells a screen reader once when the target fills during the walk', async () => {
  const app = await renderTarget('FacilityDetail');
  await app.openScreen('Compass', { facilityId: 'shelter-1' });
  app.backend.content.facilityStatuses = [createFacilityStatus({ openStatus: 'full' })];

  await advanceTime(60_000);

  expect(app.fakes.feedback.announcements.filter((text) => text.includes('Full'))).toEqual([
    'Full (as of 14:05)',
  ]);
});
