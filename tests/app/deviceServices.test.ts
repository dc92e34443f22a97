import * as Notifications from 'expo-notifications';
import { readBuildSettings } from '../../src/services/buildSettings';
import { createDevicePush } from '../../src/services/devicePush';
import { createStoreBilling } from '../../src/services/storeBilling';

test('a missing setting stops the real app with its name', () => {
  expect(readBuildSettings).toThrow('The setting EXPO_PUBLIC_FIREBASE_API_KEY is missing');
});

test.each([
  [{ granted: true, status: 'granted', canAskAgain: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('the phone’s permission %j is %s', async (status, permission) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValueOnce(status as never);
  expect(await createDevicePush().getPermission()).toBe(permission);
});

describe('the tap that started the app', () => {
  const destination = { screen: 'wallet', householdId: 'home' };

  function startedByTap() {
    const content = { title: 'Hello', body: null, data: { ...destination, 'google.ttl': 600 } };
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValueOnce({ notification: { request: { content } } } as never);
    return createDevicePush();
  }

  test('is delivered', () => {
    const listener = jest.fn();
    startedByTap().onMessage(listener);
    expect(listener.mock.calls).toEqual([
      [{ title: 'Hello', body: '', destination, wasTapped: true }],
    ]);
  });

  test('is forgotten once it is delivered', () => {
    startedByTap().onMessage(jest.fn());
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test('the store’s products become our plans, in our order', async () => {
  const [monthly, yearly] = [
    { id: 'chorelark_premium_monthly', price: '3,99 €' },
    { id: 'chorelark_premium_yearly', price: '29,99 €' },
  ];
  const billing = createStoreBilling({
    getProducts: async () => [monthly, { id: 'other', price: '1 €' }, yearly],
  } as never);
  expect(await billing.getPlans()).toEqual([yearly, monthly]);
});
