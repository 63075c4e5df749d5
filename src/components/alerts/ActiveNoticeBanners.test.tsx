import { screen } from '@testing-library/react-native';

import {
  createEvacuationOrder,
  createPoint,
  createSquare,
  createTimestamp,
} from '../../../test/factories';
import { createCancellation, createSedimentAlert } from '../../../test/factories/noticeChain';
import { createWatchPlace, NORTH_MESH_CODE } from '../../../test/factories/watchArea';
import { renderApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';

const ORDER = createEvacuationOrder();
const DISTANT_ORDER = createEvacuationOrder({ areaGeo: createSquare(createPoint(900)) });
const THREE_NOTICES = [
  createSedimentAlert(),
  ORDER,
  createEvacuationOrder({ id: 'order-2', alertLevel: 5 }),
];

function getBannerNames() {
  return screen
    .queryAllByRole('button', { name: /level \d/ })
    .map((banner) => banner.props.accessibilityLabel);
}

it('opens the order that covers the position', async () => {
  const app = await renderApp({ backend: { notices: [ORDER] } });

  await app.user.press(
    screen.getByRole('button', {
      name: 'Alert level 4, Evacuation Instruction, Around your location (本町・栄町)',
    }),
  );

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'NoticeDetail',
    params: { noticeId: 'order-1' },
  });
});

it('names the saved place that a sediment alert covers', async () => {
  await renderApp({
    backend: { notices: [createSedimentAlert({ meshCodes: [NORTH_MESH_CODE] })] },
    storedState: { watchAreas: { places: [createWatchPlace({ label: 'Home' })] } },
  });

  expect(getBannerNames()).toEqual(['Equivalent to level 3, Landslide risk, Around Home']);
});

it('appears when a move of 20 m enters the area', async () => {
  const app = await renderApp({
    backend: { notices: [DISTANT_ORDER] },
    device: { position: createPoint(790) },
  });
  expect(getBannerNames()).toEqual([]);

  await app.updateDevice({ position: createPoint(810) });

  expect(getBannerNames()).toHaveLength(1);
});

it('shows every order with its area without a position', async () => {
  await renderApp({
    backend: { notices: [DISTANT_ORDER] },
    device: { permissions: { location: 'denied' } },
  });

  expect(getBannerNames()).toEqual(['Alert level 4, Evacuation Instruction, 本町・栄町']);
});

it('shows every order with its area when the position is only approximate', async () => {
  await renderApp({ backend: { notices: [DISTANT_ORDER] }, device: { accuracyM: 2_000 } });

  expect(getBannerNames()).toEqual(['Alert level 4, Evacuation Instruction, 本町・栄町']);
});

it('shows every order with its area once the position is stale', async () => {
  await renderApp({ backend: { notices: [DISTANT_ORDER] } });

  await advanceTime(70_000);

  expect(getBannerNames()).toEqual(['Alert level 4, Evacuation Instruction, 本町・栄町']);
});

it('shows a city-wide order without a data pack', async () => {
  await renderApp({ backend: { notices: [ORDER] }, isPackInstalled: false });

  expect(getBannerNames()).toEqual(['Alert level 4, Evacuation Instruction, 本町・栄町']);
});

it('shows the two most urgent of three', async () => {
  await renderApp({ backend: { notices: THREE_NOTICES } });

  expect(getBannerNames()).toEqual([
    expect.stringContaining('level 5'),
    expect.stringContaining('level 4'),
  ]);
});

it('shows the rest on request', async () => {
  const app = await renderApp({ backend: { notices: THREE_NOTICES } });

  await app.user.press(screen.getByRole('button', { name: 'Show 1 more' }));

  expect(getBannerNames()).toHaveLength(3);
});

it('labels a drill', async () => {
  await renderApp({ backend: { notices: [{ ...ORDER, isDrill: true }] } });

  expect(screen.getByText('Drill')).toBeOnTheScreen();
});

it('disappears when the order is lifted', async () => {
  const app = await renderApp({ backend: { notices: [ORDER] } });

  await app.publishNotice(createCancellation(ORDER));

  expect(getBannerNames()).toEqual([]);
});

it('disappears when the order expires', async () => {
  await renderApp({ backend: { notices: [{ ...ORDER, expiresAt: createTimestamp(1) }] } });

  await advanceTime(75_000);

  expect(getBannerNames()).toEqual([]);
});
