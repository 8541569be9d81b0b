import * as Notifications from 'expo-notifications';
import type { LocalNotification } from '../ports';
import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const nativeModule = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;

const BELL: LocalNotification = {
  id: 'timer-1',
  title: 'Round 2',
  body: 'Heavy bag',
  path: '/timer',
  fireAt: Date.UTC(2100, 0, 1),
  channel: 'timer',
};

function listLaunchPaths(path: string): string[] {
  nativeModule.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data: { path } } } },
  });
  const paths: string[] = [];
  createNotifier().subscribeToTaps((tappedPath) => paths.push(tappedPath));
  return paths;
}

beforeEach(() => jest.clearAllMocks());

describe('createNotifier', () => {
  it('reports a permission that can still be asked for as undetermined', async () => {
    const response = { status: 'denied', granted: false, canAskAgain: true };
    nativeModule.getPermissionsAsync.mockResolvedValue(response);
    expect(await createNotifier().getPermission()).toBe('undetermined');
  });

  it('schedules a timer notification with the bell', async () => {
    await createNotifier().schedule(BELL);
    expect(nativeModule.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'timer-1',
      content: expect.objectContaining({ sound: 'bell_start.wav' }),
      trigger: { type: 'date', date: BELL.fireAt, channelId: 'timer' },
    });
  });

  it('does not schedule a past date', async () => {
    await createNotifier().schedule({ ...BELL, fireAt: Date.UTC(2000, 0, 1) });
    expect(nativeModule.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('reports the notification that launched the app', () => {
    expect(listLaunchPaths('/posts/1')).toEqual(['/posts/1']);
  });

  it.each(['https://example.com', '//example.com'])('ignores a tap that leads to %s', (path) => {
    expect(listLaunchPaths(path)).toEqual([]);
  });
});
