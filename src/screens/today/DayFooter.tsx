import { useNavigation } from '@react-navigation/native';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { View } from 'react-native';
import { isAway } from '../../../domain/chores/absence';
import { isParent } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { useFamily } from '../../context/FamilyContext';
import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { Shortcuts } from './Shortcuts';

interface Props {
  day: Day;
  /** How many chores the day has, once it has loaded. */
  count: number | undefined;
  live: ComponentProps<typeof Pending>['live'];
  isBehind: boolean;
  onAddChore: (() => void) | null;
}

/** What follows a day's chores, or stands in their place. */
export const DayFooter = memo(function DayFooter({
  day,
  count,
  live,
  isBehind,
  onAddChore,
}: Props): ReactNode {
  const navigation = useNavigation();
  const { me, household, members } = useFamily();
  const away = (isParent(me) ? members : [me]).filter(({ id }) =>
    isAway(household.absences, id, day),
  );

  const offersRoutines = isParent(me) && !members.every(isParent);

  return (
    <>
      {count === undefined && <Pending live={live} />}
      {count === 0 && (
        <EmptyState
          icon="wb-sunny"
          title={t('today.emptyTitle')}
          text={isBehind ? t('today.emptyButBehind') : t('today.emptyText')}
        >
          {onAddChore && (
            <View className="flex-row flex-wrap justify-center gap-2">
              {offersRoutines && (
                <Button
                  label={t('today.addRoutines')}
                  onPress={() => navigation.navigate('Starters')}
                />
              )}
              <Button
                look={offersRoutines ? 'secondary' : 'primary'}
                label={t('today.addOne')}
                onPress={onAddChore}
              />
            </View>
          )}
        </EmptyState>
      )}
      {away.length > 0 && (
        <Notice
          icon="luggage"
          text={t('today.away', { names: formatList(away.map(({ displayName }) => displayName)) })}
        />
      )}
      {members.length === 1 && (
        <Row
          icon="child-care"
          title={t('today.firstChild')}
          detail={t('today.firstChildText')}
          onPress={() => navigation.navigate('AddChild')}
        />
      )}
      <Shortcuts />
    </>
  );
});
