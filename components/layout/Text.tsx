import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type, usePalette } from '@/lib/theme';

type Props = TextProps & { variant?: keyof typeof type; color?: string };

/** Text on the theme's type scale. The two small variants are grey unless given a colour. */
export default function Text({ variant = 'body', color, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  const isQuiet = variant === 'secondary' || variant === 'caption';
  const ink = color ?? (isQuiet ? palette.secondaryText : palette.text);
  return <NativeText {...rest} style={[type[variant], { color: ink }, style]} />;
}
