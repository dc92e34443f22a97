import type { ReactNode } from 'react';
import { twoHomesOf } from '../../../domain/chores/absence';
import { sortBy } from '../../../domain/collections';
import { isParent } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { useFamily } from '../../context/FamilyContext';
import { formatRelativeDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

export function AwayScreen({ navigation }: ScreenProps<'Away'>): ReactNode {
  const { household, members, today, nameOf } = useFamily();
  const trips = sortBy(
    household.absences.filter((absence) => absence.kind === 'trip'),
    ({ from }) => from,
  );
  const children = members.filter((member) => !isParent(member));

  return (
    <Screen title={t('away.title')}>
      <Scroll>
        <Notice icon="luggage" text={t('away.explanation')} />
        <SectionLabel text={t('away.trips')} />
        {trips.map((trip) => (
          <Row
            key={trip.id}
            icon="flight-takeoff"
            title={trip.memberId === null ? t('away.everyone') : nameOf(trip.memberId)}
            detail={`${formatRelativeDay(trip.from, today)} – ${formatRelativeDay(trip.through, today)}`}
            onPress={() => navigation.navigate('TripEditor', { trip })}
          />
        ))}
        <Button
          look="secondary"
          icon="add"
          label={t('away.add')}
          onPress={() => navigation.navigate('TripEditor')}
        />
        {children.length > 0 && <SectionLabel text={t('away.twoHomes')} />}
        {children.map((child) => {
          const count = twoHomesOf(household.absences, child.id)?.awayDays.length;
          return (
            <Row
              key={child.id}
              leading={<Avatar member={child} />}
              title={child.displayName}
              detail={count ? t('away.daysInFortnight', { count }) : t('away.alwaysHere')}
              onPress={() => navigation.navigate('TwoHomesEditor', { memberId: child.id })}
            />
          );
        })}
      </Scroll>
    </Screen>
  );
}
