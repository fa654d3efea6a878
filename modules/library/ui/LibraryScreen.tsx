import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';

import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import EmptyState from '@/components/feedback/EmptyState';
import Footer from '@/components/layout/Footer';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import { pickAndImport } from '@/modules/import';
import type { Manual } from '@/schemas/manual.schema';

import { useLibrary } from '../data/libraryStore';

import ManualActions from './ManualActions';
import ManualRow from './ManualRow';

export default function LibraryScreen(): ReactElement {
  const manuals = useLibrary((state) => state.manuals);
  const [chosen, setChosen] = useState<Manual | null>(null);
  const importButton = <Button icon={Plus} label="Import" onPress={() => void pickAndImport()} />;

  return (
    <Screen
      title="Library"
      isRoot
      actions={
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      }
      footer={manuals.length > 0 && <Footer>{importButton}</Footer>}
    >
      <List
        data={manuals}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ManualRow manual={item} onActions={setChosen} />}
        ListEmptyComponent={
          <EmptyState
            icon={BookOpen}
            title="No manuals yet"
            message="Add your flight manual as a PDF. It stays on this device, and opens with no connection."
          >
            {importButton}
          </EmptyState>
        }
      />
      {chosen && <ManualActions manual={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
