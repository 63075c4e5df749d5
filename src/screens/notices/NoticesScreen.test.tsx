import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createErrorResponse, createPendingResponse } from '../../../test/backend/responses';
import { createEvacuationOrder, createNotice, createTimestamp } from '../../../test/factories';
import { createCancellation, createSuccessor } from '../../../test/factories/noticeChain';
import { launchApp } from '../../../test/renderApp';
import { advanceTime } from '../../../test/support/advanceTime';
import { pressButton } from '../../../test/support/controls';
import { createTestPhone } from '../../../test/support/createTestPhone';
import {
  getBackgroundColor,
  openNoticesTab,
  renderNoticesTab,
} from '../../../test/support/noticeScreens';

const NEWS = createNotice();
const ORDER = createEvacuationOrder({ issuedAt: createTimestamp(-5) });

function renderList(...notices) {
  return renderNoticesTab({ backend: { notices } });
}

async function renderWithResponse(handler) {
  const phone = await createTestPhone();
  phone.backend.overrideRoute('GET /notices', handler);
  await openNoticesTab(await launchApp(phone));
}

function getRowNames() {
  return screen
    .queryAllByRole('button', { name: /(min ago|Just now)$/ })
    .map((row) => row.props.accessibilityLabel);
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime();
}

describe('rows', () => {
  it('lists the newest first', async () => {
    await renderList(ORDER, NEWS);

    expect(getRowNames()).toEqual([
      'Unread, Alert level 4, Evacuation Instruction (flood), Around your location (本町・栄町), Evacuation, 5 min ago',
      'Unread, Notice, Notice from the city, The whole city, City news, 10 min ago',
    ]);
  });

  it('filters by category', async () => {
    const app = await renderList(ORDER, NEWS);

    await app.user.press(screen.getByRole('radio', { name: 'City news' }));

    expect(getRowNames()).toEqual([expect.stringContaining('Notice from the city')]);
  });

  it('gives an active order its official colour', async () => {
    await renderList(ORDER);

    expect(getBackgroundColor('Alert level 4')).toBe('#AA00AA');
  });

  it('labels a notice as expired when the clock passes its expiry', async () => {
    await renderList(createNotice({ expiresAt: createTimestamp(1) }));
    expect(screen.queryByText('Expired')).toBeNull();

    await advanceTime(75_000);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });

  it.each([
    ['Replaced', createSuccessor],
    ['Lifted', createCancellation],
  ])('labels an order %s when its successor arrives', async (label, createNext) => {
    const app = await renderList(ORDER);

    await app.publishNotice(createNext(ORDER));

    expect(getRowNames()).toContainEqual(
      expect.stringContaining(`${label}, Evacuation Instruction`),
    );
  });

  it('labels a drill', async () => {
    await renderList({ ...ORDER, isDrill: true });

    expect(screen.getByText('[Drill] Evacuation Instruction (flood)')).toBeOnTheScreen();
  });
});

describe('unread marks', () => {
  it('lowers the tab badge when a notice is opened', async () => {
    const app = await renderList(ORDER, NEWS);

    await app.user.press(screen.getByRole('button', { name: /Notice from the city/ }));
    await app.user.press(screen.getByRole('button', { name: 'Back' }));
    await advanceTime(1_000);

    expect(screen.getByRole('tab', { name: 'Notices, 1 unread' })).toBeOnTheScreen();
  });

  it('marks all as read', async () => {
    const app = await renderList(ORDER, NEWS, createNotice({ id: 'notice-2' }));

    await app.user.press(screen.getByRole('button', { name: 'Mark all as read' }));

    expect(screen.queryAllByLabelText(/unread/i)).toEqual([]);
  });
});

describe('refreshing', () => {
  it('fills on a pull without notification permission', async () => {
    const app = await renderNoticesTab({ device: { permissions: { notifications: 'denied' } } });
    app.backend.publishNotice(NEWS);

    await pullToRefresh();

    expect(getRowNames()).toHaveLength(1);
  });

  it('refreshes from the button that shows the update time', async () => {
    const app = await renderList();
    app.backend.publishNotice(NEWS);

    await pressButton(app, 'Refresh, Updated 14:20');

    expect(getRowNames()).toHaveLength(1);
  });

  it('keeps the list and warns when a refresh fails', async () => {
    const app = await renderList(NEWS);
    app.backend.overrideRoute('GET /notices', () => createErrorResponse(503));

    await pullToRefresh();

    expect(screen.getByText(/^Could not refresh/)).toBeOnTheScreen();
    expect(getRowNames()).toHaveLength(1);
  });

  it('shows the stored list with a warning offline', async () => {
    await renderNoticesTab({ storedNotices: [NEWS], device: { connectionType: 'none' } });

    expect(screen.getByText('You are offline. Newer notices may be missing.')).toBeOnTheScreen();
    expect(getRowNames()).toHaveLength(1);
  });
});

describe('without rows', () => {
  it('says that there are no notices once the city has answered', async () => {
    await renderList();

    expect(screen.getByRole('heading', { name: 'No notices' })).toBeOnTheScreen();
  });

  it('shows progress until the city answers', async () => {
    await renderWithResponse(createPendingResponse);

    expect(screen.getByRole('progressbar', { name: 'Checking for notices…' })).toBeOnTheScreen();
  });

  it('reports a failed first fetch', async () => {
    await renderWithResponse(() => createErrorResponse(503));

    expect(screen.getByRole('heading', { name: 'Could not get notices' })).toBeOnTheScreen();
  });

  it('reports being offline', async () => {
    await renderNoticesTab({ device: { connectionType: 'none' } });

    expect(screen.getByRole('heading', { name: 'You are offline' })).toBeOnTheScreen();
  });

  it('refers to the radio once when a notice is also lost', async () => {
    await renderNoticesTab({
      device: { connectionType: 'none' },
      storedState: { notices: { receivedIds: ['lost-1'], readIds: [] } },
    });

    expect(screen.getAllByText(/radio/)).toHaveLength(1);
  });

  it('offers to clear a filter that matches nothing', async () => {
    const app = await renderList(NEWS);
    await app.user.press(screen.getByRole('radio', { name: 'Weather' }));

    await app.user.press(screen.getByRole('button', { name: 'Show all notices' }));

    expect(getRowNames()).toHaveLength(1);
  });
});
