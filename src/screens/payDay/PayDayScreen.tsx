import { useState, type ReactNode } from 'react';
import { isParent } from '../../../domain/family/member';
import { addDays, startOfWeek } from '../../../domain/time/days';
import { EmptyState } from '../../components/EmptyState';
import { optionsOf } from '../../components/form/Choice';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { Segments } from '../../components/Segments';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n/translate';
import { WeekCard } from './WeekCard';

const weeks = ['thisWeek', 'lastWeek'] as const;

/** Each child's week for a parent, and their own for a child. */
export function PayDayScreen(): ReactNode {
  const { me, members, household, today } = useFamily();
  const [week, setWeek] = useState<(typeof weeks)[number]>('thisWeek');
  const firstDay = startOfWeek(
    week === 'thisWeek' ? today : addDays(today, -7),
    household.weekStart,
  );
  return (
    <Screen title={t(isParent(me) ? 'payDay.title' : 'payDay.myWeek')}>
      <ScrollList
        items={isParent(me) ? members.filter((member) => !isParent(member)) : [me]}
        renderItem={(child) => <WeekCard child={child} firstDay={firstDay} />}
        header={
          <Segments
            value={week}
            onChange={setWeek}
            options={optionsOf(weeks, (one) => t(`payDay.${one}`))}
          />
        }
        empty={
          <EmptyState icon="payments" title={t('payDay.emptyTitle')} text={t('payDay.emptyText')} />
        }
      />
    </Screen>
  );
}
