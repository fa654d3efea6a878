export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 8, row: 12, card: 16, sheet: 20, round: 999 } as const;

export const iconSize = { inline: 16, row: 20, header: 24 } as const;

export const shadow = {
  row: '0 1px 2px rgba(0, 0, 0, 0.08)',
  card: '0 2px 4px rgba(0, 0, 0, 0.1)',
  sheet: '0 10px 20px rgba(0, 0, 0, 0.3)',
} as const;

export const TOUCH_TARGET = 48;

/** Keeps lines readable on a tablet and in landscape. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

export const type = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  title: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  header: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  screenTitle: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  hero: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
} as const;
