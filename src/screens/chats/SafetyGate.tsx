import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { isParent } from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useBottomGap } from '../../components/Scroll';
import { useFamily } from '../../context/FamilyContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { t } from '../../i18n/translate';

/** Stands in the composer's place until a child has read the safety reminder. */
export function SafetyGate({ children }: PropsWithChildren): ReactNode {
  const { me } = useFamily();
  const { safetyReadBy = [], remember } = usePhoneState();
  const paddingBottom = useBottomGap();
  if (isParent(me) || safetyReadBy.includes(me.id)) return children;
  return (
    <View style={{ paddingBottom }} className="px-5 pt-2">
      <Notice icon="shield" text={t('chats.safety')}>
        <Button
          label={t('chats.safetyRead')}
          onPress={() => remember({ safetyReadBy: [...safetyReadBy, me.id] })}
        />
      </Notice>
    </View>
  );
}
