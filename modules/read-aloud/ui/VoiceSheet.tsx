import type { ReactElement } from 'react';

import LanguageChips from '@/components/controls/LanguageChips';
import RateStepper from '@/components/controls/RateStepper';
import Sheet from '@/components/layout/Sheet';
import Text from '@/components/layout/Text';
import { useSettings } from '@/state/settingsStore';

import { setVoiceLang, usePlayer } from '../data/player';

type Props = { onClose: () => void };

export default function VoiceSheet({ onClose }: Props): ReactElement {
  const voiceLang = usePlayer((player) => player.voiceLang);
  const rate = useSettings((settings) => settings.speechRate);
  return (
    <Sheet title="Rate and voice" onClose={onClose}>
      <Text variant="label">Rate</Text>
      <RateStepper rate={rate} onChange={(speechRate) => useSettings.setState({ speechRate })} />
      <Text variant="label">Voice language</Text>
      <LanguageChips label="Voice language" value={voiceLang} onChange={setVoiceLang} />
    </Sheet>
  );
}
