import { screen } from '@testing-library/react-native';

import {
  createEvacuationOrder,
  createFacility,
  createNotice,
  createPoint,
  createSquare,
} from '../../../test/factories';
import {
  createCancellation,
  createSedimentAlert,
  createSuccessor,
} from '../../../test/factories/noticeChain';
import { createWatchPlace } from '../../../test/factories/watchArea';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { getBackgroundColor } from '../../../test/support/noticeScreens';

const ORDER = createEvacuationOrder({ areaGeo: createSquare() });
const LEVEL_4_ACTION = 'Everyone: evacuate from dangerous places';

/** Opens the first of `notices`. */
async function renderDetail(notices, options = {}) {
  const app = await renderApp({ ...options, backend: { notices } });
  await app.openScreen('NoticeDetail', { noticeId: notices[0].id });
  return app;
}

describe('content', () => {
  it.each([
    ['full text', '川が氾濫するおそれがあります。危険な場所から全員避難してください。'],
    ['issue time', '9 Jul 2027 14:10'],
    ['area', '本町・栄町'],
    ['level', 'Alert level 4'],
    ['action of the level', LEVEL_4_ACTION],
  ])('shows the %s', async (_name, text) => {
    await renderDetail([ORDER]);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('labels an untranslated area name as Japanese', async () => {
    await renderDetail([ORDER]);

    expect(screen.getByText('Area (in Japanese)')).toBeOnTheScreen();
  });

  it('warns above an active notice while a stored notice is unreadable', async () => {
    const app = await renderApp({
      storedNotices: [ORDER],
      storedState: { notices: { receivedIds: [ORDER.id, 'lost-1'], readIds: [] } },
      device: { connectionType: 'none' },
    });

    await app.openScreen('NoticeDetail', { noticeId: ORDER.id });

    expect(screen.getByText('Alerts may be out of date')).toBeOnTheScreen();
  });

  it('puts a composed English headline above an untranslated title', async () => {
    await renderDetail([ORDER]);

    expect(
      screen.getAllByText(/Evacuation Instruction|避難指示/).map(({ props }) => props.children),
    ).toEqual(['Evacuation Instruction (flood)', '避難指示を発令しました']);
  });

  it('shows the published English text', async () => {
    await renderDetail([
      createNotice({
        translations: { en: { title: 'Water', body: 'Bring a container.', areaName: 'City' } },
      }),
    ]);

    expect(screen.getByText('Bring a container.')).toBeOnTheScreen();
  });

  it('says that a drill is not real', async () => {
    await renderDetail([{ ...ORDER, isDrill: true }]);

    expect(screen.getByText('This is a drill, not a real emergency.')).toBeOnTheScreen();
  });

  it('shows the area on the Map', async () => {
    const app = await renderDetail([ORDER]);

    await app.user.press(screen.getByRole('button', { name: 'Show on map' }));

    expect(app.getCurrentRoute().name).toBe('Map');
    expect(app.store.getState().map.highlightedArea).toEqual({
      name: '本町・栄町',
      geometry: createSquare(),
    });
  });

  it('rewrites no stored notice when one is opened', async () => {
    const app = await renderApp({ backend: { notices: [ORDER, createNotice()] } });
    await advanceTime(1_000);
    const setItem = jest.spyOn(app.fakes.storage, 'setItem');

    await app.openScreen('NoticeDetail', { noticeId: ORDER.id });
    await advanceTime(1_000);

    expect(JSON.stringify(setItem.mock.calls)).toContain('readIds');
    expect(JSON.stringify(setItem.mock.calls)).not.toContain('areaGeo');
  });
});

describe('a notice that no longer applies', () => {
  it('links to its successor', async () => {
    const app = await renderDetail([ORDER, createSuccessor(ORDER, { alertLevel: 5 })]);

    await app.user.press(screen.getByRole('button', { name: 'Read the newer notice' }));

    expect(
      screen.getByRole('heading', { name: 'Emergency Safety Measures (flood)' }),
    ).toBeOnTheScreen();
  });

  it('withdraws the action and the route when the order is lifted', async () => {
    const app = await renderDetail([ORDER]);

    await app.publishNotice(createCancellation(ORDER));

    expect(screen.getByText('This notice has been lifted.')).toBeOnTheScreen();
    expect(screen.queryByText(LEVEL_4_ACTION)).toBeNull();
    expect(screen.queryByRole('button', { name: /^Route/ })).toBeNull();
  });

  it('gives a cancellation no level colour or action', async () => {
    await renderDetail([createCancellation(ORDER), ORDER]);

    expect(getBackgroundColor('Just now')).toBe('#E3EEF9');
    expect(screen.queryByText(LEVEL_4_ACTION)).toBeNull();
  });

  it('leads from a notice that is not stored to the list', async () => {
    const app = await renderApp();
    await app.openScreen('NoticeDetail', { noticeId: 'deleted' });

    await app.user.press(screen.getByRole('button', { name: 'Open the list' }));

    expect(app.getCurrentRoute().name).toBe('Notices');
  });
});

describe('advice', () => {
  it('opens the route that avoids the hazard', async () => {
    const app = await renderDetail([ORDER]);

    await app.user.press(screen.getByRole('button', { name: 'Route: avoid flood' }));

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Route',
      params: { facilityId: 'shelter-1', avoidHazardType: 'flood' },
    });
  });

  it('answers for another covered place when its chip is chosen', async () => {
    const facilities = [
      createFacility(),
      createFacility({ id: 'north', name: '北中学校', ...createPoint(1600) }),
    ];
    const places = [createWatchPlace({ label: 'Home', ...createPoint(1500) })];
    const app = await renderDetail([createEvacuationOrder()], {
      pack: { facilities },
      storedState: { watchAreas: { places } },
    });

    await app.user.press(screen.getByRole('radio', { name: 'Home' }));

    expect(screen.getByRole('button', { name: /^Where to go.*北中学校.*100 m/ })).toBeOnTheScreen();
  });

  it('puts the level 5 instruction before the headline', async () => {
    await renderDetail([{ ...ORDER, alertLevel: 5 }]);

    const texts = screen.getAllByText(/to an upper floor|^Emergency Safety Measures/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      expect.stringContaining('to an upper floor'),
      'Emergency Safety Measures (flood)',
    ]);
  });

  it('names the saved place that the advice is for', async () => {
    const places = [createWatchPlace({ label: 'Home', ...createPoint(0) })];
    await renderDetail([ORDER], {
      device: { position: createPoint(900) },
      storedState: { watchAreas: { places } },
    });

    expect(screen.getByText('Around Home')).toBeOnTheScreen();
  });

  it('puts a more urgent notice before the action of the open one', async () => {
    await renderDetail([createSedimentAlert(), ORDER]);

    const actions = screen.getAllByText(/evacuate from dangerous places$/);

    expect(actions.map(({ props }) => props.children)).toEqual([
      LEVEL_4_ACTION,
      'Older people and anyone who needs time: evacuate from dangerous places',
    ]);
  });

  it('links to a more urgent notice for the same place', async () => {
    const app = await renderDetail([createSedimentAlert(), ORDER]);

    await app.user.press(screen.getByRole('button', { name: 'Evacuation Instruction (flood)' }));

    expect(app.getCurrentRoute().params).toEqual({ noticeId: 'order-1' });
  });

  it('says when the user is outside the area', async () => {
    await renderDetail([ORDER], { device: { position: createPoint(900) } });

    expect(screen.getByText(/outside the area of this notice/)).toBeOnTheScreen();
  });

  it('still gives the upper-floor advice without a position', async () => {
    await renderDetail([ORDER], { device: { permissions: { location: 'denied' } } });

    expect(screen.getByText(/go to an upper floor/i)).toBeOnTheScreen();
  });

  it('leads to the facilities for the hazard without a position', async () => {
    const app = await renderDetail([ORDER], { device: { permissions: { location: 'denied' } } });

    await app.user.press(screen.getByRole('button', { name: 'Find a place to go' }));
    await advanceTime(1_000);

    expect(screen.getByLabelText('Flood')).toBeChecked();
  });

  it('asks for the offline data when there is no pack to search', async () => {
    await renderDetail([ORDER], { isPackInstalled: false });

    expect(screen.getByText(/^Download the offline data/)).toBeOnTheScreen();
  });
});
