import Pause from 'lucide-react-native/icons/circle-pause';
import Play from 'lucide-react-native/icons/circle-play';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Chip from '@/components/controls/Chip';
import ChipRow from '@/components/controls/ChipRow';
import IconButton from '@/components/controls/IconButton';
import Text from '@/components/layout/Text';
import { LANGUAGE_NAMES } from '@/constants/languages';
import { column, space, usePalette } from '@/lib/theme';
import type { Manual } from '@/schemas/manual.schema';
import { useSettings } from '@/state/settingsStore';

import { closeReadAloud, pause, resume, setScope, stop, usePlayer } from '../data/player';
import { readManual } from '../data/readManual';

import VoiceSheet from './VoiceSheet';

type Props = { manual: Manual };

export default function ReadAloudPlayer({ manual }: Props): ReactElement | null {
  const { header, divider, paid } = usePalette();
  const { isOpen, isPlaying, scope, voiceLang, current } = usePlayer();
  const rate = useSettings((settings) => settings.speechRate);
  const [isChoosing, setChoosing] = useState(false);
  if (!isOpen) return null;

  const voice = `${rate}× ${LANGUAGE_NAMES[voiceLang]}`;
  const status = current
    ? `${isPlaying ? 'Reading' : 'Paused on'} page ${current.place.pageNo}`
    : 'Read Aloud';
  const start = current ? resume : () => readManual(manual);
  return (
    <View
      role="group"
      aria-label="Read Aloud player"
      style={[styles.player, { backgroundColor: header, borderColor: divider }]}
    >
      <View style={styles.row}>
        <Text variant="label" style={styles.status}>
          {status}
        </Text>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          color={paid}
          onPress={isPlaying ? pause : start}
        />
        <IconButton icon={CircleStop} label="Stop" disabled={!current} onPress={stop} />
        <IconButton icon={X} label="Close Read Aloud" onPress={closeReadAloud} />
      </View>
      <View style={[styles.row, styles.choices]}>
        <ChipRow choiceOf="What to read">
          <Chip label="Page" selected={scope === 'page'} onPress={() => setScope('page')} />
          <Chip
            label="Section"
            selected={scope === 'section'}
            onPress={() => setScope('section')}
          />
        </ChipRow>
        <Chip
          label={voice}
          accessibilityLabel={`Rate and voice: ${voice}`}
          onPress={() => setChoosing(true)}
        />
      </View>
      {isChoosing && <VoiceSheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  player: { borderTopWidth: 1 },
  row: { ...column, flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg },
  choices: { flexWrap: 'wrap', justifyContent: 'space-between', paddingRight: space.md },
  status: { flex: 1 },
});
