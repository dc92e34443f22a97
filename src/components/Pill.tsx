import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toneGrounds, type Tone } from '../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

export function Pill({ text, icon, tone = 'soft' }: PillProps): ReactNode {
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-xl px-2 py-0.5 ${toneGrounds[tone]}`}
    >
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="tag" color={tone} className="shrink">
        {text}
      </Text>
    </View>
  );
}

/** `lead` is plain text that goes before them. */
export function Pills({ pills, lead }: { pills: PillProps[]; lead?: string }): ReactNode {
  if (pills.length === 0) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      {lead ? (
        <Text variant="tag" color="soft" className="pr-0.5">
          {lead}
        </Text>
      ) : null}
      {pills.map((pill) => (
        <Pill key={pill.text} {...pill} />
      ))}
    </View>
  );
}

/** What a screen reader says for them. */
export function pillsText(pills: PillProps[]): string {
  return pills.map(({ text }) => text).join(', ');
}
