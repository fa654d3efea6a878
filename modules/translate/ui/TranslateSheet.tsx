import { type ReactElement, useState } from 'react';

import LanguageChips from '@/components/controls/LanguageChips';
import Sheet from '@/components/layout/Sheet';
import type { LanguageCode } from '@/constants/languages';
import type { Manual } from '@/schemas/manual.schema';
import { useSettings } from '@/state/settingsStore';

import TranslatedPage from './TranslatedPage';

type Props = { manual: Manual; pageNo: number; visible: boolean; onClose: () => void };

export default function TranslateSheet({ manual, pageNo, visible, onClose }: Props): ReactElement {
  const defaultLang = useSettings((settings) => settings.translateLang);
  const [chosen, setChosen] = useState<LanguageCode>();
  // Read Aloud can turn the page behind the sheet, which stays with the page that it opened on.
  const [heldPage, setHeldPage] = useState<number | null>(null);
  if (visible !== (heldPage !== null)) setHeldPage(visible ? pageNo : null);

  const page = heldPage ?? pageNo;
  const lang = chosen ?? defaultLang;
  return (
    <Sheet visible={visible} title={`Translate page ${page}`} onClose={onClose}>
      <LanguageChips label="Translate into" value={lang} onChange={setChosen} />
      <TranslatedPage key={`${page} ${lang}`} manualId={manual.id} pageNo={page} lang={lang} />
    </Sheet>
  );
}
