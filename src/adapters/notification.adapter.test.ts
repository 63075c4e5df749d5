import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotificationAdapter } from './notification.adapter';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const { DEFAULT, HIGH, MAX } = Notifications.AndroidImportance;
const NOTIFICATION = {
  noticeId: 'order-1',
  title: '避難指示',
  body: '本町',
  level: 'emergency',
} as const;

function createResponse(data: object = { noticeId: 'order-1' }) {
  const notification = { date: 1_000, request: { identifier: 'order-1', content: { data } } };
  return { notification } as Notifications.NotificationResponse;
}

/** Oldest first, with the identifiers `notice-0`, `notice-1` and so on. */
function createPresentedNotifications(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    date: index,
    request: { identifier: `notice-${index}` },
  })) as Notifications.Notification[];
}

function emitTap(response = createResponse()) {
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.dismissNotificationAsync.mockResolvedValue();
  library.getPresentedNotificationsAsync.mockResolvedValue([]);
});

describe('showing a notification', () => {
  it('shows a banner with sound while the app is in the foreground', async () => {
    createNotificationAdapter();

    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(createResponse().notification)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('creates one channel per level on Android only', async () => {
    await createNotificationAdapter().configureChannels({
      info: 'お知らせ',
      advisory: '注意',
      warning: '警戒',
      emergency: '緊急',
    });

    const androidChannels = [
      ['info', { name: 'お知らせ', importance: DEFAULT }],
      ['advisory', { name: '注意', importance: DEFAULT }],
      ['warning', { name: '警戒', importance: HIGH }],
      ['emergency', { name: '緊急', importance: MAX }],
    ];
    expect(library.setNotificationChannelAsync.mock.calls).toMatchObject(
      Platform.OS === 'android' ? androidChannels : [],
    );
  });

  it.each([
    ['info', 'active'],
    ['advisory', 'active'],
    ['warning', 'timeSensitive'],
    ['emergency', 'timeSensitive'],
  ] as const)('shows level %s on its channel as %s', async (level, interruptionLevel) => {
    await createNotificationAdapter().showNotification({ ...NOTIFICATION, level });

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      identifier: 'order-1',
      content: { interruptionLevel, data: { noticeId: 'order-1' } },
      trigger: { channelId: level },
    });
  });

  it('does not notify again for a notice that is already presented', async () => {
    library.getPresentedNotificationsAsync.mockResolvedValue([createResponse().notification]);

    await createNotificationAdapter().showNotification(NOTIFICATION);

    expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("dismisses all but the newest 20, to stay below Android's limit", async () => {
    library.getPresentedNotificationsAsync.mockResolvedValue(createPresentedNotifications(22));

    await createNotificationAdapter().showNotification(NOTIFICATION);

    expect(library.dismissNotificationAsync.mock.calls).toEqual([['notice-1'], ['notice-0']]);
  });

  it('shows the notification when the presented ones cannot be read', async () => {
    library.getPresentedNotificationsAsync.mockRejectedValue(new Error('unavailable'));

    await createNotificationAdapter().showNotification(NOTIFICATION);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });
});

describe('notification taps', () => {
  const listener = jest.fn();

  it('reports the tap that launched the app', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse());

    createNotificationAdapter().watchNotificationTaps(listener);

    expect(listener.mock.calls).toEqual([['order-1']]);
  });

  it('reports the launch tap once when it also arrives as an event', () => {
    library.getLastNotificationResponse.mockReturnValue(createResponse());
    createNotificationAdapter().watchNotificationTaps(listener);

    emitTap();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('clears a reported tap, so that a restart of the JavaScript does not repeat it', () => {
    createNotificationAdapter().watchNotificationTaps(listener);

    emitTap();

    expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('ignores a tap on the test notification', () => {
    createNotificationAdapter().watchNotificationTaps(listener);

    emitTap(createResponse({}));

    expect(listener).not.toHaveBeenCalled();
  });
});
