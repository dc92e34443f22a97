import type { AvatarColor } from '../../domain/family/member';

const light = {
  page: '#F5F7FF',
  card: '#FFFFFF',
  tint: '#EEF2FF',
  ink: '#1E1B4B',
  soft: '#475569',
  accent: '#4F46E5',
  fill: '#4F46E5',
  glow: '#6D48E5',
  white: '#FFFFFF',
  sun: '#FBBF24',
  success: '#047857',
  warning: '#92400E',
  danger: '#B91C1C',
  badge: '#DC2626',
  outline: '#7C86A2',
  'success-tint': '#ECFDF5',
  'warning-tint': '#FEF3C7',
  'danger-tint': '#FEF2F2',
  edge: 'rgba(79, 70, 229, 0.08)',
  shade: 'rgba(79, 70, 229, 0.18)',
  scrim: 'rgba(7, 9, 19, 0.55)',
  veil: 'rgba(30, 27, 75, 0.3)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#070913',
  card: '#0E1324',
  tint: '#181F38',
  ink: '#F1F5F9',
  soft: '#94A3B8',
  accent: '#A78BFA',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#F87171',
  outline: '#64748B',
  'success-tint': '#0A2621',
  'warning-tint': '#2B200C',
  'danger-tint': '#2E1419',
  edge: 'rgba(255, 255, 255, 0.08)',
  shade: 'rgba(79, 70, 229, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** Each is dark enough for a white initial. */
export const avatarFills: Record<AvatarColor, string> = {
  indigo: light.fill,
  rose: '#BE185D',
  teal: '#0F766E',
  amber: '#B45309',
  violet: '#7E22CE',
  sky: '#0369A1',
  green: '#4D7C0F',
  slate: light.soft,
};

const avatarGlows: Record<AvatarColor, string> = {
  indigo: '#818CF8',
  rose: '#F472B6',
  teal: '#2DD4BF',
  amber: '#FB923C',
  violet: '#C084FC',
  sky: '#38BDF8',
  green: '#A3E635',
  slate: dark.soft,
};

/** A member's colour in the shade that stands out on a card. */
export function chartColor(color: AvatarColor, palette: Palette): string {
  return (palette === dark ? avatarGlows : avatarFills)[color];
}

export const confettiColors = [
  light.sun,
  avatarGlows.rose,
  avatarGlows.teal,
  avatarGlows.indigo,
  avatarGlows.amber,
  avatarGlows.sky,
  avatarGlows.violet,
];
