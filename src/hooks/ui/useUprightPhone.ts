import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { Dimensions, Platform } from 'react-native';

/** Android draws the line at 600 points, but some old tablets have only 533. */
const NARROWEST_TABLET = 520;

function lockForScreen(): void {
  const { width, height } = Dimensions.get('screen');
  const isTablet = Math.min(width, height) >= NARROWEST_TABLET;
  void lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP);
}

/** Android's manifest cannot tell a phone from a tablet. For iOS, app.config.js does this. */
export function useUprightPhone(): void {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    lockForScreen();
    // A folding phone changes its screen.
    const subscription = Dimensions.addEventListener('change', lockForScreen);
    return () => subscription.remove();
  }, []);
}
