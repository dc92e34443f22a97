import { useState, type ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { isOwner, isParent } from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { Gradient } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useServices } from '../../context/ServicesContext';
import { useLeaveWhenGone } from '../../hooks/ui/useLeaveWhenGone';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { Checkout } from './Checkout';
import { LeftBehindLists } from './LeftBehindLists';
import { premiumStatusText } from './premiumStatusText';

const benefits = ['chores', 'challenges', 'charts', 'preferences'] as const;

function Offer(): ReactNode {
  const family = useFamily();
  const { me, household, hasPremium, nameOf } = family;
  const { billing } = useServices();
  if (hasPremium) {
    return (
      <>
        <Notice tone="success" icon="verified" text={premiumStatusText(family)} />
        {isParent(me) && (
          <Button
            look="secondary"
            label={t('premium.manage')}
            onPress={() => Linking.openURL(billing.manageUrl)}
          />
        )}
      </>
    );
  }
  if (isOwner(me)) return <Checkout />;
  if (isParent(me))
    return (
      <Notice icon="person" text={t('premium.ownerBuys', { name: nameOf(household.ownerId) })} />
    );
  return <Notice icon="family-restroom" text={t('premium.askParent')} />;
}

export function PaywallScreen({ route: { params } }: ScreenProps<'Paywall'>): ReactNode {
  const { hasPremium } = useFamily();
  const [hadPremium] = useState(hasPremium);
  // Closes onto whatever was being typed when the limit was hit.
  useLeaveWhenGone(hasPremium && !hadPremium, t('premium.unlocked'));

  return (
    <Screen title={t('premium.title')}>
      <Scroll>
        {params && <Notice tone="warning" icon="lock" text={params.explanation} />}
        {params?.reason === 'freeListLimit' && <LeftBehindLists />}
        <Gradient className="gap-2 rounded-hero p-5">
          <Text variant="heading" color="white">
            {t('premium.pitch')}
          </Text>
          {benefits.map((benefit) => (
            <View key={benefit} className="flex-row items-center gap-2">
              <Icon name="star" size={18} color="sun" />
              <Text variant="small" color="white" className="flex-1">
                {t(`premium.benefits.${benefit}`)}
              </Text>
            </View>
          ))}
        </Gradient>
        <Offer />
      </Scroll>
    </Screen>
  );
}
