import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

/* eslint-disable no-restricted-syntax -- `title` and `label` hold classes here, and no text. */
const variants = {
  hero: 'font-heavy text-[32px]',
  title: 'font-heavy text-[23px]',
  heading: 'font-heavy text-[19px]',
  strong: 'font-heavy text-[16px]',
  body: 'font-body text-[16px]',
  label: 'font-heavy text-[14px]',
  small: 'font-body text-[14px]',
  tag: 'font-heavy text-[12px]',
  section: 'font-heavy text-[12px] uppercase tracking-[1.2px]',
};
/* eslint-enable no-restricted-syntax */

const colors = {
  ink: 'text-ink',
  soft: 'text-soft',
  accent: 'text-accent',
  white: 'text-white',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextColor = keyof typeof colors;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  ...props
}: Props): ReactNode {
  return <NativeText className={`${variants[variant]} ${colors[color]} ${className}`} {...props} />;
}

/** A quiet line of explanation. */
export function Hint(props: TextProps): ReactNode {
  return <Text variant="small" color="soft" {...props} />;
}
