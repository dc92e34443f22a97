import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { isParent } from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choice, optionsOf } from '../../components/form/Choice';
import { LegalLinks } from '../../components/LegalLinks';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { useAccount } from '../../context/AccountContext';
import { useFamily } from '../../context/FamilyContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useServices } from '../../context/ServicesContext';
import { t } from '../../i18n/translate';
import { appearances } from '../../theme/appearances';
import { SignOutButton } from '../accounts/SignOutButton';
import { SignOutElsewhereRow } from '../accounts/SignOutElsewhereRow';
import type { ScreenProps } from '../routes';
import { LanguageChoice } from './LanguageChoice';
import { SubscriptionRow } from './SubscriptionRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { me, household, hasPremium } = useFamily();
  const { email } = useAccount();
  const { supportEmail } = useServices().pages;
  const { appearance, remember } = usePhoneState();

  return (
    <Screen title={t('settings.title')}>
      <Scroll>
        {isParent(me) && (
          <>
            <SectionLabel text={household.name} />
            <Row
              icon="home"
              title={t('settings.household')}
              detail={t('settings.householdText')}
              onPress={() => navigation.navigate('HouseholdSettings')}
            />
            <Row
              icon="tune"
              title={t('settings.advanced')}
              detail={t('settings.advancedText')}
              pills={hasPremium ? [] : [{ icon: 'lock', text: t('premium.name') }]}
              onPress={() => navigation.navigate('Preferences')}
            />
            <SubscriptionRow />
            <Row
              icon="file-download"
              title={t('settings.export')}
              detail={t('settings.exportText')}
              onPress={() => navigation.navigate('Export')}
            />
          </>
        )}
        <SectionLabel text={t('family.you')} />
        <Card>
          <Choice
            value={appearance}
            onChange={(picked) => remember({ appearance: picked })}
            label={t('settings.appearance')}
            options={optionsOf(appearances, (one) => t(`settings.appearances.${one}`))}
          />
          <LanguageChoice />
        </Card>
        <Row
          icon="notifications"
          title={t('reminders.title')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <Row
          icon="calendar-month"
          title={t('reminders.feed')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
        {email !== null && (
          <Row
            icon="password"
            title={t('accounts.changePassword')}
            detail={email}
            onPress={() => navigation.navigate('ChangePassword')}
          />
        )}
        {email !== null && <SignOutElsewhereRow />}
        <Row
          icon="mail"
          title={t('settings.support')}
          detail={supportEmail}
          // A child is not led out of the app.
          onPress={isParent(me) ? () => Linking.openURL(`mailto:${supportEmail}`) : undefined}
        />
        <SignOutButton />
        {email !== null && (
          <Button
            look="danger"
            label={t('accounts.deleteTitle')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
        {isParent(me) && <LegalLinks />}
      </Scroll>
    </Screen>
  );
}
