import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';

import { useLicence } from '../data/licenceStore';

const ROWS = {
  free: { icon: Sparkles, label: 'Free', description: 'Upgrade for Ask, Translate and Read Aloud' },
  pending: { icon: Clock, label: 'Pending', description: 'Your order is waiting to be confirmed' },
  pro: { icon: BadgeCheck, label: 'Pro', description: 'Unlocked for good. See your order code.' },
};

export default function LicenceCard(): ReactElement {
  const state = useLicence((licence) => licence.state);
  return (
    <Group title="Licence">
      <Row {...ROWS[state]} tone="paid" onPress={() => router.push('/upgrade')} />
    </Group>
  );
}
