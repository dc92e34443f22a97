import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { isChildProfile, isParent, maySwitchTo } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touch } from '../../components/Touch';
import { useAccount } from '../../context/AccountContext';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';

export const TodayHeader = memo(function TodayHeader(): ReactNode {
  const navigation = useNavigation();
  const { me, household, members, today } = useFamily();
  const { handedOverBy } = useAccount();
  const canHandOver = members.some((member) => maySwitchTo(me, handedOverBy, member));
  return (
    <View className="flex-row items-center gap-2 px-5 py-1.5">
      <Touch
        label={isChildProfile(me) ? household.name : t('today.switchHousehold')}
        aria-valuetext={household.name}
        disabled={isChildProfile(me)}
        onPress={() => navigation.navigate('Households')}
        className="flex-1 flex-row items-center gap-2"
      >
        {!isParent(me) && <Avatar member={me} size={40} />}
        <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} className="shrink">
          {household.name}
        </Text>
        {!isChildProfile(me) && <Icon name="expand-more" color="soft" />}
      </Touch>
      {canHandOver && (
        <IconButton
          icon="switch-account"
          label={t('family.switchProfile')}
          onPress={() => navigation.navigate('SwitchProfile')}
        />
      )}
      <IconButton
        icon="date-range"
        label={t('week.title')}
        onPress={() => navigation.navigate('Week', { day: today })}
      />
      <IconButton
        icon="format-list-bulleted"
        label={t('chores.all')}
        onPress={() => navigation.navigate('AllChores')}
      />
    </View>
  );
});
