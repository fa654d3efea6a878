import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import Button from '@/components/controls/Button';
import Text from '@/components/layout/Text';
import { brand, column, radius, space } from '@/lib/theme';
import { useSettings } from '@/state/settingsStore';

import NoticePoints from './NoticePoints';

const DISC = 120;
/** On a shorter screen the emblem gives way to the words. */
const MIN_HEIGHT_FOR_EMBLEM = 520;

function accept(): void {
  useSettings.setState({ noticeAcceptedAt: new Date().toISOString() });
}

export default function NoticeScreen(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <LinearGradient colors={brand.gradient} style={styles.fill}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.fill}>
        <ScrollView contentContainerStyle={styles.page}>
          <View style={styles.notice}>
            {height >= MIN_HEIGHT_FOR_EMBLEM && (
              <View aria-hidden style={styles.disc}>
                <ShieldCheck size={DISC / 2} color={brand.onGradient} />
              </View>
            )}
            <Text role="heading" variant="hero" color={brand.onGradient}>
              Safety notice
            </Text>
            <NoticePoints color={brand.onGradient} />
          </View>
          <Button kind="onGradient" label="I understand" onPress={accept} style={styles.accept} />
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { ...column, maxWidth: 480, flexGrow: 1, padding: space.xxl, gap: space.xxl },
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxl },
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: radius.round,
    backgroundColor: brand.disc,
    alignItems: 'center',
    justifyContent: 'center',
  },
  accept: { borderRadius: radius.round, minHeight: 56 },
});
