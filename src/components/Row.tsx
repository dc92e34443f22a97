import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../hooks/ui/useAction';
import { Icon, type IconName } from './Icon';
import { Pills, pillsText, type PillProps } from './Pill';
import { Spinner } from './Spinner';
import { Hint, Text } from './Text';
import { Tile } from './Tile';
import { Touch } from './Touch';

export const ROW_FRAME = 'rounded-row border border-edge bg-card';
const ROW_LAYOUT = `${ROW_FRAME} flex-row items-center gap-3 p-4`;

interface Props extends PropsWithChildren {
  title: string;
  detail?: string;
  pills?: PillProps[];
  icon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A row that can be pressed holds no other control: a screen reader could not reach it. */
  onPress?(): unknown;
  /** What a screen reader says after the title, where the detail is not all. */
  spokenDetail?: string;
}

export function Row({
  title,
  detail,
  pills = [],
  icon,
  leading,
  trailing,
  onPress,
  spokenDetail = detail,
  children,
}: Props): ReactNode {
  const action = useAction(() => onPress?.());
  const content = (
    <>
      {icon ? <Tile icon={icon} /> : leading}
      <View className="flex-1 gap-1">
        <Text variant="strong">{title}</Text>
        {detail ? <Hint>{detail}</Hint> : null}
        {children}
        <Pills pills={pills} />
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_LAYOUT}>{content}</View>;
  return (
    <Touch
      label={title}
      aria-valuetext={[spokenDetail, pillsText(pills)].join(' ').trim()}
      onPress={() => action.run()}
      className={ROW_LAYOUT}
    >
      {content}
      {action.isRunning ? <Spinner /> : <Icon name="chevron-right" color="soft" />}
    </Touch>
  );
}
