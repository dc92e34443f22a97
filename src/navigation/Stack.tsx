import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { SplashEnd } from '../components/SplashEnd';
import { useLocale } from '../context/LocaleContext';
import { usePalette } from '../context/ThemeContext';
import type { Routes } from '../screens/routes';

export const { Navigator, Screen: Route, Group } = createNativeStackNavigator<Routes>();

/** Each stage of signing in has a stack of its own, so no screen outlives what it depends on. */
export function Stack({ children }: PropsWithChildren): ReactNode {
  const { page } = usePalette();
  const { language } = useLocale();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer theme={theme}>
      <Navigator
        screenOptions={{ headerShown: false }}
        // A new language draws each screen afresh, and keeps the way back.
        screenLayout={(screen) => <Fragment key={language}>{screen.children}</Fragment>}
      >
        {children}
      </Navigator>
      <SplashEnd />
    </NavigationContainer>
  );
}
