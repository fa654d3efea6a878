import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import Badge from '@/components/feedback/Badge';
import Banner from '@/components/feedback/Banner';
import Text from '@/components/layout/Text';
import { LANGUAGE_NAMES, type LanguageCode } from '@/constants/languages';
import { FAILURE_MESSAGES } from '@/lib/net/failures';
import { space } from '@/lib/theme';
import { ReadAloudButton } from '@/modules/read-aloud';

import { lookUpTranslation, translatePage, type Translation } from '../data/translatePage';

type Props = { manualId: string; pageNo: number; lang: LanguageCode };

const DEVICE_FAILURE = { problem: FAILURE_MESSAGES.device };

/** Shows a cached translation at once, and sends the page only when asked. Key it by its props. */
export default function TranslatedPage({ manualId, pageNo, lang }: Props): ReactElement {
  const [source, setSource] = useState<string>();
  const [result, setResult] = useState<Translation>();
  const [isBusy, setBusy] = useState(false);
  useEffect(() => {
    lookUpTranslation(manualId, pageNo, lang).then(
      (found) => ('source' in found ? setSource(found.source) : setResult(found)),
      () => setResult(DEVICE_FAILURE)
    );
  }, [manualId, pageNo, lang]);

  const translate = async (text: string): Promise<void> => {
    setBusy(true);
    setResult(undefined);
    setResult(await translatePage(text, manualId, pageNo, lang).catch(() => DEVICE_FAILURE));
    setBusy(false);
  };

  if (result && 'text' in result) {
    return (
      <>
        <ReadAloudButton pageNo={pageNo} text={result.text} lang={lang} />
        <View aria-live="polite" style={styles.marks}>
          <Text variant="secondary">Machine translation. The official manual governs.</Text>
          {result.isCached && <Badge tone="success" label="From the cache" />}
        </View>
        <Text selectable accessibilityLanguage={lang}>
          {result.text}
        </Text>
      </>
    );
  }
  return (
    <>
      {result && <Banner message={result.problem} />}
      {source !== undefined && (
        <>
          <Button
            label={isBusy ? 'Translating…' : `Translate into ${LANGUAGE_NAMES[lang]}`}
            busy={isBusy}
            onPress={() => void translate(source)}
          />
          <Text variant="secondary">
            Only this page’s text is sent, and the server does not keep it.
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
