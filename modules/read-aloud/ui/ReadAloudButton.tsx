import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useEffect, useMemo } from 'react';

import Button from '@/components/controls/Button';
import type { LanguageCode } from '@/constants/languages';

import { play, type Reading, stop, usePlayer } from '../data/player';

type Props = { pageNo: number; text: string; lang: LanguageCode };

/** Speaks a page's translation in its own language, for as long as the button is on screen. */
export default function ReadAloudButton({ pageNo, text, lang }: Props): ReactElement {
  const reading = useMemo(
    (): Reading => ({ first: pageNo, last: pageNo, lang, textOf: () => Promise.resolve(text) }),
    [pageNo, text, lang]
  );
  const isPlaying = usePlayer((player) => player.isPlaying && player.current?.reading === reading);
  useEffect(
    () => () => {
      if (usePlayer.getState().current?.reading === reading) stop();
    },
    [reading]
  );

  return isPlaying ? (
    <Button kind="secondary" icon={CircleStop} label="Stop reading" onPress={stop} />
  ) : (
    <Button kind="secondary" icon={Volume2} label="Read Aloud" onPress={() => play(reading)} />
  );
}
