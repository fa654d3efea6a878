import BookOpen from 'lucide-react-native/icons/book-open';
import FileCheck from 'lucide-react-native/icons/file-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '@/components/layout/Text';
import { iconSize, space } from '@/lib/theme';

type Props = { color: string };

const POINTS = [
  { Icon: BookOpen, words: 'This app is for study and reference only.' },
  {
    Icon: FileCheck,
    words: 'The official manual for your aircraft governs. Check every figure against it.',
  },
  {
    Icon: UserCheck,
    words: 'The pilot in command is responsible for the safe operation of the aircraft.',
  },
];

export default function NoticePoints({ color }: Props): ReactElement {
  return (
    <View style={styles.points}>
      {POINTS.map(({ Icon, words }) => (
        <View key={words} style={styles.point}>
          <Icon size={iconSize.header} color={color} />
          <Text color={color} style={styles.words}>
            {words}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  points: { gap: space.lg, alignSelf: 'stretch' },
  point: { flexDirection: 'row', gap: space.lg },
  words: { flex: 1 },
});
