import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/layout/Text';
import { MAX_SPEECH_RATE, MIN_SPEECH_RATE, SPEECH_RATE_STEP } from '@/constants/limits';
import { TOUCH_TARGET } from '@/lib/theme';

import IconButton from './IconButton';

type Props = { rate: number; onChange: (rate: number) => void };

export default function RateStepper({ rate, onChange }: Props): ReactElement {
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label="Slower"
        disabled={rate <= MIN_SPEECH_RATE}
        onPress={() => onChange(rate - SPEECH_RATE_STEP)}
      />
      <Text variant="label" aria-live="polite" style={styles.rate}>{`${rate}×`}</Text>
      <IconButton
        icon={Plus}
        label="Faster"
        disabled={rate >= MAX_SPEECH_RATE}
        onPress={() => onChange(rate + SPEECH_RATE_STEP)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  rate: { minWidth: TOUCH_TARGET, textAlign: 'center' },
});
