// Stands for expo-splash-screen. The app holds the splash as it loads, which is before any test.

export let isHeld = false;

export async function preventAutoHideAsync() {
  isHeld = true;
}

export const hide = jest.fn();
