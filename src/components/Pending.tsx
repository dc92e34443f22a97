import type { ReactNode } from 'react';
import { View } from 'react-native';
import { range } from '../../domain/collections';
import type { Live } from '../context/useLive';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { BlockedState } from './EmptyState';
import { ROW_FRAME } from './Row';

function LoadingRows(): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {range(3).map((index) => (
        <View key={index} className={`${ROW_FRAME} flex-row items-center gap-3 p-4`}>
          <View className="h-11 w-11 rounded-button bg-tint" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-3/4 rounded-full bg-tint" />
            <View className="h-3 w-2/5 rounded-full bg-tint" />
          </View>
        </View>
      ))}
    </View>
  );
}

/** Stands in for data that the phone does not have, and says why. */
export function Pending({ live }: { live: Pick<Live<unknown>, 'status' | 'retry'> }): ReactNode {
  const retry = <Button look="secondary" label={t('common.tryAgain')} onPress={live.retry} />;
  switch (live.status) {
    case 'offline':
      return (
        <BlockedState
          icon="cloud-off"
          title={t('common.notLoadedTitle')}
          text={t('common.notLoadedText')}
        >
          {retry}
        </BlockedState>
      );
    case 'failed':
      return (
        <BlockedState
          icon="error-outline"
          title={t('common.failedTitle')}
          text={t('common.failedText')}
        >
          {retry}
        </BlockedState>
      );
    case 'denied':
      return (
        <BlockedState icon="lock" title={t('common.deniedTitle')} text={t('common.deniedText')} />
      );
    default:
      return <LoadingRows />;
  }
}
