import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import './global.css';
import { CheerHost } from './src/components/CheerHost';
import { CrashGuard } from './src/components/CrashGuard';
import { AccountProvider } from './src/context/AccountContext';
import { CheerProvider } from './src/context/CheerContext';
import { ClockProvider } from './src/context/ClockContext';
import { LocaleProvider } from './src/context/LocaleContext';
import { PhoneStateProvider } from './src/context/PhoneStateContext';
import { ServicesContext, type Services } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { ToastProvider } from './src/context/ToastContext';
import { useUprightPhone } from './src/hooks/ui/useUprightPhone';
import { AppNavigator } from './src/navigation/AppNavigator';
import { fontFiles } from './src/theme/fonts';

// Nothing draws until the fonts and what the phone has stored are read. `SplashEnd` lifts it.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  useUprightPhone();
  const [areFontsLoaded, fontError] = useFonts(fontFiles);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <ServicesContext value={services}>
      <PhoneStateProvider>
        <LocaleProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <ThemeProvider>
                  <ClockProvider>
                    <ToastProvider>
                      <AccountProvider>
                        <CrashGuard>
                          <CheerProvider>
                            <AppNavigator />
                            <CheerHost />
                          </CheerProvider>
                        </CrashGuard>
                      </AccountProvider>
                    </ToastProvider>
                  </ClockProvider>
                </ThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LocaleProvider>
      </PhoneStateProvider>
    </ServicesContext>
  );
}
