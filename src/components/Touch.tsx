import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface Props extends PressableProps {
  /** What a screen reader says. */
  label: string;
}

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touch({ label, role = 'button', className = '', ...props }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`min-h-11 min-w-11 active:opacity-60 ${className}`}
      {...props}
    />
  );
}
