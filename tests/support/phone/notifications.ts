// Stands for expo-notifications, on a phone that allows pushes.

export const AndroidImportance = {};
export const PermissionStatus = { DENIED: 'denied' };

const subscribe = () => ({ remove() {} });

export const setNotificationChannelAsync = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const getDevicePushTokenAsync = jest.fn();
export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addPushTokenListener = subscribe;
export const addNotificationReceivedListener = subscribe;
export const addNotificationResponseReceivedListener = jest.fn(subscribe);
