import type { ColorName } from '@/theme/colors';

/** Pairs of a fill and the text color that is legible on it. */
export const tones = {
  primary: { background: 'bg-primary', color: 'onPrimary' },
  accent: { background: 'bg-accent-muted', color: 'accent' },
  success: { background: 'bg-success-muted', color: 'success' },
  warning: { background: 'bg-warning-muted', color: 'warning' },
  danger: { background: 'bg-danger-muted', color: 'danger' },
  rank: { background: 'bg-rank-muted', color: 'rank' },
  neutral: { background: 'bg-surface-muted', color: 'text' },
  overlay: { background: 'bg-overlay', color: 'onDark' },
} satisfies Record<string, { background: string; color: ColorName }>;

export type Tone = keyof typeof tones;
