import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { createContext, useEffect, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { View, useColorScheme } from 'react-native';
import { palettes, type Palette } from '../theme/palette';
import { usePhoneState } from './PhoneStateContext';
import { useRequired } from './useRequired';

const PaletteContext = createContext<Palette | null>(null);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const { appearance } = usePhoneState();
  const phoneScheme = useColorScheme();
  const isDark = (appearance === 'system' ? phoneScheme : appearance) === 'dark';
  const palette = isDark ? palettes.dark : palettes.light;
  const variables = useMemo(() => vars(palette), [palette]);

  // So that the phone's own pickers, dialogs and keyboard follow the choice too.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={variables} className="flex-1 bg-page">
        {children}
      </View>
    </PaletteContext>
  );
}

/** For the few things that take a colour and not a class. */
export function usePalette(): Palette {
  return useRequired(PaletteContext);
}
