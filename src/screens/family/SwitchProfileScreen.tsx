import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { accountCalls } from '../../../domain/accounts/calls';
import { isParent, maySwitchTo, type Member } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { BlockedState } from '../../components/EmptyState';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { Hint } from '../../components/Text';
import { useAccount } from '../../context/AccountContext';
import { useFamily } from '../../context/FamilyContext';
import { useHandOver } from '../../hooks/account/useHandOver';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

function PinCard({ member }: { member: Member }): ReactNode {
  const handOver = useHandOver();
  const form = useCheckedForm({
    schema: accountCalls.switchProfile,
    initial: { householdId: member.householdId, memberId: member.id, pin: '' },
    showsFailure: true,
    onSubmit: handOver,
  });
  return (
    <Card>
      <View className="items-center">
        <Avatar member={member} size={72} />
      </View>
      <TextField
        {...form.bind('pin')}
        autoFocus
        kind="pin"
        label={t('family.pinFor', { name: member.displayName })}
        onSubmit={form.submit}
      />
      <SubmitButton form={form} label={t('family.letsGo')} />
      <Hint>{isParent(member) ? t('family.parentForgotPin') : t('family.childForgotPin')}</Hint>
    </Card>
  );
}

export function SwitchProfileScreen({ navigation }: ScreenProps<'SwitchProfile'>): ReactNode {
  const { me, members } = useFamily();
  const { handedOverBy } = useAccount();
  const [chosen, setChosen] = useState<Member | null>(null);

  function renderStep(): ReactNode {
    if (!me.hasPin) {
      return (
        <BlockedState
          icon="pin"
          title={t('family.ownPinFirst')}
          text={t('problems.parentPinNeeded')}
        >
          <Button
            label={t('family.setPin')}
            onPress={() => navigation.navigate('SetPin', { memberId: me.id })}
          />
        </BlockedState>
      );
    }
    if (chosen) {
      return (
        <>
          <PinCard member={chosen} />
          <Button look="plain" label={t('family.someoneElse')} onPress={() => setChosen(null)} />
        </>
      );
    }
    return members
      .filter((member) => maySwitchTo(me, handedOverBy, member))
      .map((member) => (
        <Row
          key={member.id}
          title={member.displayName}
          leading={<Avatar member={member} size={56} />}
          onPress={() => setChosen(member)}
        />
      ));
  }

  return (
    <Screen title={t('family.whoseTurn')}>
      <Scroll>{renderStep()}</Scroll>
    </Screen>
  );
}
