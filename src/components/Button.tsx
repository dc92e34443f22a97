import type { ReactNode } from 'react';
import { useAction } from '../hooks/ui/useAction';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text, type TextColor } from './Text';
import { Touch } from './Touch';

const looks = {
  primary: { ground: 'bg-fill', color: 'white' },
  secondary: { ground: 'border border-shade bg-tint', color: 'accent' },
  danger: { ground: 'border border-edge bg-danger-tint', color: 'danger' },
  neutral: { ground: 'border border-edge bg-card', color: 'ink' },
  plain: { ground: '', color: 'accent' },
  quiet: { ground: '', color: 'soft' },
} satisfies Record<string, { ground: string; color: TextColor }>;

export interface ButtonProps {
  label: string;
  /** If it returns a promise, the button spins until that settles, and a failure becomes a toast. */
  onPress(): unknown;
  look?: keyof typeof looks;
  icon?: IconName;
  isBusy?: boolean;
  /** For a screen reader, where the label alone would not say which of several is meant. */
  spokenLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  look = 'primary',
  icon,
  isBusy,
  spokenLabel,
  className = '',
}: ButtonProps): ReactNode {
  const action = useAction(onPress);
  const spins = isBusy || action.isRunning;
  const { ground, color } = looks[look];
  return (
    <Touch
      label={spokenLabel ?? label}
      aria-busy={spins}
      disabled={spins}
      onPress={() => action.run()}
      className={`flex-row items-center justify-center gap-2 rounded-field px-4 py-3 ${ground} ${className}`}
    >
      {spins ? <Spinner color={color} /> : icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

export function IconButton({
  label,
  onPress,
  look = 'neutral',
  icon,
}: ButtonProps & { icon: IconName }): ReactNode {
  const action = useAction(onPress);
  const { ground, color } = looks[look];
  return (
    <Touch
      label={label}
      aria-busy={action.isRunning}
      onPress={() => action.run()}
      className={`h-11 w-11 items-center justify-center rounded-button ${ground}`}
    >
      {action.isRunning ? <Spinner color={color} /> : <Icon name={icon} size={24} color={color} />}
    </Touch>
  );
}
