import type { ReactNode } from 'react';
import { View } from 'react-native';
import { may, type Member } from '../../../domain/family/member';
import type { Day } from '../../../domain/time/days';
import { shownUnits } from '../../../domain/wallet/wallet';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Figures } from '../../components/Figures';
import { Pending } from '../../components/Pending';
import { Pills } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useWeekOfWork, type WeekOfWork } from '../../hooks/wallet/useWeekOfWork';
import { formatNumber } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { countedPills } from '../chores/choreWording';
import { BalanceSplit } from '../wallet/BalanceSplit';
import { HandOverNotice } from '../wallet/HandOverNotice';
import { PayButton } from './PayButton';

function WeekFigures({ week }: { week: WeekOfWork }): ReactNode {
  const { household, amountText } = useFamily();
  const earned = shownUnits(week, household.rewardMode).map((unit) => amountText(week[unit], unit));
  return (
    <>
      <Figures
        figures={[
          { label: t('payDay.done'), values: [formatNumber(week.done)] },
          { label: t('payDay.missed'), values: [formatNumber(week.missed.length)] },
          { label: t('payDay.earned'), values: earned },
        ]}
      />
      <Pills lead={t('payDay.missed')} pills={countedPills(week.missed, { tone: 'warning' })} />
    </>
  );
}

export function WeekCard({ child, firstDay }: { child: Member; firstDay: Day }): ReactNode {
  const { me } = useFamily();
  const week = useWeekOfWork(child, firstDay);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar member={child} />
        <Text role="heading" variant="heading" className="flex-1">
          {child.displayName}
        </Text>
      </View>
      {week.data ? <WeekFigures week={week.data} /> : <Pending live={week} />}
      <BalanceSplit memberId={child.id} />
      <HandOverNotice memberId={child.id} />
      {may(me, 'editWallet') && <PayButton child={child} />}
    </Card>
  );
}
