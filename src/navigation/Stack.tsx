import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { usePalette } from '../context/ThemeContext';
import type { Routes } from '../screens/routes';

export const { Navigator, Screen: Route, Group } = createNativeStackNavigator<Routes>();

/** Each stage of signing in has a stack of its own, so no screen outlives what it depends on. */
export function Stack({ children }: PropsWithChildren): ReactNode {
  const { page } = usePalette();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );
  return (
    <NavigationContainer theme={theme}>
      <Navigator screenOptions={{ headerShown: false }}>{children}</Navigator>
    </NavigationContainer>
  );
}
