import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { optionsOf } from '../../components/form/Choice';
import { Segments } from '../../components/Segments';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

const kinds = ['chore', 'event'] as const;

/** Switches a new entry between chore and event. Its title goes along. */
export function KindSwitch({
  kind,
  title,
}: {
  kind: (typeof kinds)[number];
  title: string;
}): ReactNode {
  const navigation = useNavigation<ScreenProps<'ChoreEditor'>['navigation']>();
  return (
    <Segments
      value={kind}
      onChange={(picked) => navigation.setParams({ isEvent: picked === 'event', title })}
      options={optionsOf(kinds, (one) => t(`events.kinds.${one}`))}
    />
  );
}
