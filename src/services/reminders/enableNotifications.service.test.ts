import { createTestRuntime, restartRuntime } from '../../../test/support/createTestRuntime';
import { enableNotifications } from './enableNotifications.service';
import { getNotificationStatus, refreshNotificationStatus } from './notificationAccess.service';

function createRuntime(promptAnswer: 'granted' | 'denied') {
  const runtime = createTestRuntime();
  Object.assign(runtime.ports.notifications, { permission: 'undetermined', promptAnswer });
  return runtime;
}

describe('enableNotifications', () => {
  it.each(['granted', 'denied'] as const)('records a prompt that is %s', async (answer) => {
    const runtime = createRuntime(answer);
    await enableNotifications(runtime);
    expect(getNotificationStatus(runtime)).toBe(answer);
  });

  it('does not prompt again after a denial', async () => {
    const runtime = createRuntime('denied');
    const requestSpy = jest.spyOn(runtime.ports.notifications, 'requestPermission');
    await enableNotifications(runtime);
    await enableNotifications(restartRuntime(runtime));
    expect(requestSpy).toHaveBeenCalledTimes(1);
  });

  it('offers details on the first call only', async () => {
    const runtime = createRuntime('granted');
    expect([await enableNotifications(runtime), await enableNotifications(runtime)]).toEqual([true, false]);
  });

  it('does not offer details while permission is denied', async () => {
    expect(await enableNotifications(createRuntime('denied'))).toBe(false);
  });
});

describe('refreshNotificationStatus', () => {
  it('returns "undetermined" for the denial that Android reports before the first request', async () => {
    const runtime = createTestRuntime();
    runtime.ports.notifications.permission = 'denied';
    expect(await refreshNotificationStatus(runtime)).toBe('undetermined');
  });
});
