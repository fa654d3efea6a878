import { LinearGradient } from 'expo-linear-gradient';
import Languages from 'lucide-react-native/icons/languages';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import IconTile from '@/components/layout/IconTile';
import Text from '@/components/layout/Text';
import { brand, radius, shadow, space, usePalette } from '@/lib/theme';

const BENEFITS = [
  {
    icon: Sparkles,
    tone: 'paid',
    name: 'Ask',
    line: 'Answers that cite the page',
  },
  { icon: Languages, tone: 'info', name: 'Translate', line: 'Any page, in ten languages' },
  { icon: Volume2, tone: 'success', name: 'Read Aloud', line: 'A page or a section, offline too' },
] as const;

type Props = { title: string; children: ReactNode };

/** The paid features under a gradient head, with the offer or the receipt beneath them. */
export default function Benefits({ title, children }: Props): ReactElement {
  const { card } = usePalette();
  return (
    <View style={[styles.card, { backgroundColor: card }]}>
      <LinearGradient colors={brand.gradient} start={[0, 0]} end={[1, 1]} style={styles.head}>
        <Text role="heading" aria-level={2} variant="screenTitle" color={brand.onGradient}>
          {title}
        </Text>
        <Text color={brand.onGradient}>One purchase. No subscription, no account.</Text>
      </LinearGradient>
      <View style={styles.body}>
        {BENEFITS.map(({ icon, tone, name, line }) => (
          <View key={name} style={styles.benefit}>
            <IconTile icon={icon} tone={tone} size={36} round />
            <View style={styles.words}>
              <Text variant="label">{name}</Text>
              <Text variant="secondary">{line}</Text>
            </View>
          </View>
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.sheet, boxShadow: shadow.card },
  head: {
    padding: space.xl,
    gap: space.xs,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  body: { padding: space.xl, gap: space.lg },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
