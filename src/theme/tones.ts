export type Tone = 'accent' | 'soft' | 'success' | 'warning' | 'danger';

/** The ground on which text of each tone stays readable. */
export const toneGrounds: Record<Tone, string> = {
  accent: 'bg-tint',
  soft: 'bg-tint',
  success: 'bg-success-tint',
  warning: 'bg-warning-tint',
  danger: 'bg-danger-tint',
};
