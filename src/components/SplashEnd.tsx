import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

/** Lifts the splash screen once whatever stands beside this has been drawn. */
export function SplashEnd(): null {
  useEffect(() => {
    hide();
  }, []);
  return null;
}
