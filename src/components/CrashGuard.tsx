import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { BlockedState } from './EmptyState';
import { SplashEnd } from './SplashEnd';
import { Hint } from './Text';

function Apology({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <View className="flex-1 justify-center">
      <BlockedState icon="healing" title={t('common.crashTitle')} text={t('common.crashText')}>
        <Hint selectable className="text-center">
          {String(error)}
        </Hint>
        <Button label={t('common.tryAgain')} onPress={resetErrorBoundary} />
      </BlockedState>
      <SplashEnd />
    </View>
  );
}

/** Keeps a fault in one screen from closing the app. */
export function CrashGuard({ children }: PropsWithChildren): ReactNode {
  const { reportError } = useServices();
  return (
    <ErrorBoundary
      FallbackComponent={Apology}
      onError={(error) => void reportError({ kind: 'crash', error })}
    >
      {children}
    </ErrorBoundary>
  );
}
