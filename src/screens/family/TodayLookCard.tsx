import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Member } from '../../../domain/family/member';
import { Card } from '../../components/Card';
import { Segments } from '../../components/Segments';
import { Spinner } from '../../components/Spinner';
import { Hint, Text } from '../../components/Text';
import { useCommand } from '../../hooks/sync/useCommand';
import { useAction } from '../../hooks/ui/useAction';
import { t } from '../../i18n/translate';

export function TodayLookCard({ child }: { child: Member }): ReactNode {
  const updateProfile = useCommand('updateProfile');
  const choose = useAction((showsPictures: boolean) =>
    updateProfile({ memberId: child.id, showsPictures }),
  );
  const { showsPictures = false } = child;
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="strong">{t('family.todayLook.title')}</Text>
          <Hint>{t('family.todayLook.text')}</Hint>
        </View>
        {choose.isRunning && <Spinner />}
      </View>
      <Segments
        value={showsPictures}
        onChange={choose.run}
        options={[
          { value: true, label: t('family.todayLook.pictures') },
          { value: false, label: t('family.todayLook.list') },
        ]}
      />
    </Card>
  );
}
