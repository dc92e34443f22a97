import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { List, ListItem } from '../../../domain/lists/list';
import { Pills } from '../../components/Pill';
import { Segments } from '../../components/Segments';
import { SetAsideNotice } from '../../components/SetAsideNotice';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useSharedPills } from '../../hooks/family/useLinks';
import { t } from '../../i18n/translate';

export function ListHeader({ list, items }: { list: List; items: ListItem[] }): ReactNode {
  const sharedPills = useSharedPills();
  const { groupsByAisle = false, remember } = usePhoneState();
  const offersGrouping =
    list.type === 'shopping' && items.some(({ aisle }) => groupsByAisle || aisle);
  return (
    <View className="gap-1 px-5 pb-1">
      <SetAsideNotice />
      <View className="items-center">
        <Pills pills={sharedPills(list.sharedWithLinkId)} />
      </View>
      {offersGrouping && (
        <Segments
          value={groupsByAisle}
          onChange={(value) => remember({ groupsByAisle: value })}
          options={[
            { value: false, label: t('lists.inOurOrder') },
            { value: true, label: t('lists.byAisle') },
          ]}
        />
      )}
    </View>
  );
}
