/** A wash, and the text that keeps a contrast of 4.5 on it. */
type Tint = { fill: string; text: string };

export type Tone = 'neutral' | 'info' | 'success' | 'paid' | 'warning' | 'danger';

export type Palette = {
  ground: string;
  card: string;
  inset: string;
  header: string;
  divider: string;
  /** Behind the pages of a manual. */
  desk: string;
  text: string;
  secondaryText: string;
  /** Placeholders and the edges of fields. */
  hint: string;
  action: string;
  /** The label on a filled button. */
  onAction: string;
  success: string;
  paid: string;
  danger: string;
  highlight: Tint;
  tints: Record<Tone, Tint>;
};

export const lightPalette: Palette = {
  ground: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  header: '#FFFFFF',
  divider: '#E5E7EB',
  desk: '#E5E7EB',
  text: '#1F2937',
  secondaryText: '#4B5563',
  hint: '#6B7280',
  action: '#2563EB',
  onAction: '#FFFFFF',
  success: '#047857',
  paid: '#7C3AED',
  danger: '#DC2626',
  highlight: { fill: '#FDE68A', text: '#1F2937' },
  tints: {
    neutral: { fill: '#F3F4F6', text: '#4B5563' },
    info: { fill: '#EFF6FF', text: '#1D4ED8' },
    success: { fill: '#D1FAE5', text: '#065F46' },
    paid: { fill: '#EEF2FF', text: '#4C1D95' },
    warning: { fill: '#FEF3C7', text: '#92400E' },
    danger: { fill: '#FEE2E2', text: '#991B1B' },
  },
};

export const darkPalette: Palette = {
  ground: '#1F2937',
  card: '#111827',
  inset: '#374151',
  header: '#0B1220',
  divider: '#374151',
  desk: '#1F2937',
  text: '#F9FAFB',
  secondaryText: '#D1D5DB',
  hint: '#9CA3AF',
  action: '#60A5FA',
  onAction: '#111827',
  success: '#10B981',
  paid: '#A78BFA',
  danger: '#FCA5A5',
  highlight: { fill: '#78350F', text: '#FEF3C7' },
  tints: {
    neutral: { fill: '#374151', text: '#D1D5DB' },
    info: { fill: '#172554', text: '#BFDBFE' },
    success: { fill: '#064E3B', text: '#A7F3D0' },
    paid: { fill: '#2E1065', text: '#DDD6FE' },
    warning: { fill: '#451A03', text: '#FDE68A' },
    danger: { fill: '#450A0A', text: '#FECACA' },
  },
};

/** The same in light and dark: the gradient, and what stands on it. */
export const brand = {
  gradient: ['#2563EB', '#764BA2'],
  onGradient: '#FFFFFF',
  disc: 'rgba(255, 255, 255, 0.16)',
} as const;
