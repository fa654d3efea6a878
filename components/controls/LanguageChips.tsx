import type { ReactElement } from 'react';

import { LANGUAGE_CODES, LANGUAGE_NAMES, type LanguageCode } from '@/constants/languages';

import Chip from './Chip';
import ChipRow from './ChipRow';

type Props = { label: string; value: LanguageCode | null; onChange: (lang: LanguageCode) => void };

export default function LanguageChips({ label, value, onChange }: Props): ReactElement {
  return (
    <ChipRow choiceOf={label}>
      {LANGUAGE_CODES.map((code) => (
        <Chip
          key={code}
          label={LANGUAGE_NAMES[code]}
          selected={code === value}
          onPress={() => onChange(code)}
        />
      ))}
    </ChipRow>
  );
}
