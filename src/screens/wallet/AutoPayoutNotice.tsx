import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { isParent, may } from '../../../domain/family/member';
import { nextPayoutDay } from '../../../domain/wallet/autoPayout';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';

function StoppedNotice(): ReactNode {
  const navigation = useNavigation();
  const { me, hasPremium } = useFamily();
  const savePreferences = useCommand('savePreferences');
  return (
    <Notice tone="warning" icon="pause-circle" text={t('wallet.autoPayoutStopped')}>
      {may(me, 'editWallet') && (
        <>
          <Button
            look="plain"
            label={t('common.dismiss')}
            onPress={() => savePreferences({ autoPayoutDay: null })}
          />
          {hasPremium && (
            <Button
              look="secondary"
              label={t('wallet.turnPayoutOn')}
              onPress={() => navigation.navigate('Preferences')}
            />
          )}
        </>
      )}
    </Notice>
  );
}

/** Says when free money is next paid out, or tells parents that payouts have stopped. */
export function AutoPayoutNotice(): ReactNode {
  const { me, household, hasPremium } = useFamily();
  const day = nextPayoutDay(household);
  if (hasPremium && day !== null)
    return <Notice icon="event" text={t('wallet.nextPayout', { day: formatDay(day, 'long') })} />;
  return household.autoPayoutDay !== null && isParent(me) && <StoppedNotice />;
}
