import Gauge from 'lucide-react-native/icons/gauge';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';

import LanguageChips from '@/components/controls/LanguageChips';
import RateStepper from '@/components/controls/RateStepper';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import Screen from '@/components/layout/Screen';
import Sheet from '@/components/layout/Sheet';
import { LANGUAGE_NAMES, type LanguageCode } from '@/constants/languages';
import { LicenceCard } from '@/modules/licence';
import { NoticeSheet } from '@/modules/notice';
import { useSettings } from '@/state/settingsStore';

import StorageGroup from './StorageGroup';

const LANGUAGE = 'Default translation language';

export default function SettingsScreen(): ReactElement {
  const { translateLang, speechRate } = useSettings();
  const [sheet, setSheet] = useState<'language' | 'notice' | null>(null);
  const close = (): void => setSheet(null);
  const chooseLanguage = (lang: LanguageCode): void => {
    useSettings.setState({ translateLang: lang });
    close();
  };

  return (
    <Screen title="Settings" scroll>
      <LicenceCard />
      <Group title="Reading">
        <Row
          icon={Languages}
          label={LANGUAGE}
          description={LANGUAGE_NAMES[translateLang]}
          onPress={() => setSheet('language')}
        />
        <Row
          icon={Gauge}
          label="Speech rate"
          trailing={
            <RateStepper
              rate={speechRate}
              onChange={(rate) => useSettings.setState({ speechRate: rate })}
            />
          }
        />
        <Row
          icon={ShieldCheck}
          tone="warning"
          label="Safety notice"
          description="For study and reference only"
          onPress={() => setSheet('notice')}
        />
      </Group>
      <StorageGroup />
      <Sheet visible={sheet === 'language'} title={LANGUAGE} onClose={close}>
        <LanguageChips label="Language" value={translateLang} onChange={chooseLanguage} />
      </Sheet>
      {sheet === 'notice' && <NoticeSheet onClose={close} />}
    </Screen>
  );
}
