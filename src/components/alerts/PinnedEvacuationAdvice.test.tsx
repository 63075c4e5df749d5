import { screen } from '@testing-library/react-native';

import {
  createEvacuationOrder,
  createFacility,
  createFacilityStatus,
  createHazardZone,
  createPoint,
  createSquare,
  createTimestamp,
} from '../../../test/factories';
import { createWatchPlace } from '../../../test/factories/watchArea';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';

const pack = {
  facilities: [
    createFacility({ conditions: '洪水：2階以上' }),
    createFacility({
      id: 'shelter-2',
      name: '北中学校',
      ...createPoint(900),
      hazards: ['flood', 'tsunami'],
    }),
  ],
  hazardZones: [createHazardZone({ value: '0.5-3', geometry: createSquare() })],
};

function renderWithOrder(overrides = {}, facilityStatuses = []) {
  return renderApp({
    pack,
    backend: { notices: [createEvacuationOrder(overrides)], facilityStatuses },
  });
}

function renderOffline(statusAgeMinutes) {
  const fetchedAt = createTimestamp(-statusAgeMinutes);
  const statuses = [createFacilityStatus({ openStatus: 'full', updatedAt: fetchedAt })];
  return renderApp({
    pack,
    device: { connectionType: 'none' },
    storedNotices: [createEvacuationOrder()],
    storedState: { facilityStatuses: { statuses, fetchedAt } },
  });
}

function getDestination() {
  return screen.getByRole('button', { name: /^Where to go/ });
}

it.each([
  ['action', 'Everyone: evacuate from dangerous places'],
  ['hazard at the position', 'Risk here: Inundation 0.5–3.0 m'],
  ['conditions of the facility', '洪水：2階以上'],
])('shows the %s', async (_name, text) => {
  await renderWithOrder();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('opens the route to the nearest suitable facility, avoiding the hazard', async () => {
  const app = await renderWithOrder();

  await app.user.press(screen.getByRole('button', { name: 'Route: avoid flood' }));

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'Route',
    params: { facilityId: 'shelter-1', avoidHazardType: 'flood' },
  });
});

it('shares the answer as text', async () => {
  const app = await renderWithOrder();

  await app.user.press(screen.getByRole('button', { name: 'Share' }));

  expect(app.fakes.share.sharedTexts[0].split('\n')).toEqual([
    'Evacuation Instruction (flood)',
    'Alert level 4 · 本町・栄町 · 9 Jul 2027 14:10',
    'Everyone: evacuate from dangerous places',
    '',
    'Where to go (Flood)',
    '東小学校',
    '栄町5-14-1',
    'Flood: go to floor 2 (2F) or higher',
    '',
    'Too dangerous outside? Go to an upper floor or a sturdy building nearby.',
  ]);
});

it('labels a drill in the shared text', async () => {
  const app = await renderWithOrder({ isDrill: true });

  await app.user.press(screen.getByRole('button', { name: 'Share' }));

  expect(app.fakes.share.sharedTexts[0]).toMatch(/^\[Drill\]/);
});

it('labels a drill in its heading', async () => {
  await renderWithOrder({ isDrill: true });

  expect(screen.getByRole('heading', { name: /^\[Drill\] Everyone/ })).toBeOnTheScreen();
});

it('names a saved place in its heading', async () => {
  await renderApp({
    backend: { notices: [createEvacuationOrder()] },
    device: { permissions: { location: 'denied' } },
    storedState: { watchAreas: { places: [createWatchPlace({ label: 'Home' })] } },
  });

  expect(screen.getByRole('heading', { name: /^Home – Everyone/ })).toBeOnTheScreen();
});

it('moves to the next facility when the nearest fills', async () => {
  const app = await renderWithOrder();
  app.backend.content.facilityStatuses = [createFacilityStatus({ openStatus: 'full' })];

  await advanceTime(60_000);

  expect(getDestination()).toHaveTextContent(/北中学校/);
});

it('keeps skipping a facility that has been closed all day when the connection drops', async () => {
  const app = await renderWithOrder({}, [
    createFacilityStatus({ openStatus: 'closed', updatedAt: createTimestamp(-600) }),
  ]);

  await app.updateDevice({ connectionType: 'none' });

  expect(getDestination()).toHaveTextContent(/北中学校/);
});

it('offline, skips a facility that was reported full within 6 hours', async () => {
  await renderOffline(359);

  expect(getDestination()).toHaveTextContent(/北中学校/);
});

it('offline, offers a facility that was reported full over 6 hours ago', async () => {
  await renderOffline(361);

  expect(getDestination()).toHaveTextContent(/東小学校/);
});

describe('with a lost notice', () => {
  function renderWithLostNotice() {
    const order = createEvacuationOrder();
    return renderApp({
      pack,
      device: { connectionType: 'none' },
      storedNotices: [order],
      storedState: { notices: { receivedIds: [order.id, 'lost-1'], readIds: [] } },
    });
  }

  it('warns once, above the advice', async () => {
    await renderWithLostNotice();

    const texts = screen.getAllByText(/^Alerts may be out of date|^Everyone: evacuate/);
    expect(texts).toHaveLength(2);
    expect(texts[0]).toHaveTextContent('Alerts may be out of date');
  });

  it('keeps the warning when the favourites replace the advice', async () => {
    const app = await renderWithLostNotice();

    await app.user.press(screen.getByRole('button', { name: 'Favourites' }));

    expect(screen.getByText('Alerts may be out of date')).toBeOnTheScreen();
  });
});

it('says so when no facility qualifies', async () => {
  await renderWithOrder({ hazardTypes: ['fire'] });

  expect(screen.getByText('No suitable facility')).toBeOnTheScreen();
});

it.each([
  [4, /^Route/],
  [5, /upper floor/],
])('at level %i starts with %s', async (alertLevel, expectedText) => {
  await renderWithOrder({ alertLevel });

  const steps = screen.getAllByText(/^Route: avoid|upper floor/);
  expect(steps).toHaveLength(2);
  expect(steps[0]).toHaveTextContent(expectedText);
});

it('sends people to high ground for a tsunami below the level of an order', async () => {
  await renderWithOrder({ hazardTypes: ['tsunami'], alertLevel: null, level: 'advisory' });

  expect(
    screen.getByRole('heading', {
      name: 'Go to high ground or a tsunami evacuation building now.',
    }),
  ).toBeOnTheScreen();
});

it('does not present the flood map as the tsunami hazard', async () => {
  await renderWithOrder({ hazardTypes: ['tsunami'] });

  expect(screen.getByText(/This app has no tsunami zone data/)).toBeOnTheScreen();
});
