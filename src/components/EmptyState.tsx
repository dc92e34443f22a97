import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Gradient } from './Card';
import { Icon, type IconName } from './Icon';
import { Lark } from './Lark';
import { Hint, Text } from './Text';
import { Tile } from './Tile';

interface Words extends PropsWithChildren {
  title: string;
  text: string;
}

interface Props extends Words {
  icon: IconName;
}

function Explanation({
  picture,
  title,
  text,
  children,
}: Words & { picture: ReactNode }): ReactNode {
  return (
    <View className="items-center gap-3 px-5 py-6">
      {picture}
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Hint className="text-center">{text}</Hint>
      {children}
    </View>
  );
}

/** The lark, with the icon in its speech bubble. */
function LarkSaying({ icon }: { icon: IconName }): ReactNode {
  return (
    <View aria-hidden testID="lark" className="px-8 pt-1">
      <Gradient className="rounded-full p-2.5">
        <Lark isSinging size={56} />
      </Gradient>
      <View className="absolute right-0 top-0 h-10 w-10 items-center justify-center rounded-field rounded-bl border border-shade bg-card">
        <Icon name={icon} />
      </View>
    </View>
  );
}

/** Stands where there is nothing yet, and says what to do next. */
export function EmptyState({ icon, ...words }: Props): ReactNode {
  return <Explanation picture={<LarkSaying icon={icon} />} {...words} />;
}

/** Stands where content is locked, broken or out of reach, which is nothing to sing about. */
export function BlockedState({ icon, ...words }: Props): ReactNode {
  return <Explanation picture={<Tile icon={icon} size={72} />} {...words} />;
}
