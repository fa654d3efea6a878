import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import ListIcon from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import Button from '@/components/controls/Button';
import EmptyState from '@/components/feedback/EmptyState';
import ReadFailure from '@/components/feedback/ReadFailure';
import FieldSheet from '@/components/forms/FieldSheet';
import Footer from '@/components/layout/Footer';
import List from '@/components/layout/List';
import Screen from '@/components/layout/Screen';
import { appDatabase } from '@/lib/db/appDatabase';
import type { Manual } from '@/schemas/manual.schema';
import type { Section } from '@/schemas/section.schema';
import { titleSchema } from '@/schemas/title.schema';
import { useReader } from '@/state/readerStore';

import { addSection } from '../data/sections';
import { useSections } from '../data/useSections';
import { sectionAt } from '../logic/sectionRange';

import SectionActions from './SectionActions';
import SectionRow from './SectionRow';

type Props = { manual: Manual };

/** The list opens with this many rows above the current section. */
const ROWS_OF_CONTEXT = 3;

function open({ pageNo }: Section): void {
  useReader.getState().jumpTo(pageNo);
  router.back();
}

export default function SectionsScreen({ manual }: Props): ReactElement {
  const { value: sections, failed, reload } = useSections(manual.id);
  const page = useReader((state) => state.page);
  const [isAdding, setIsAdding] = useState(false);
  const [chosen, setChosen] = useState<Section | null>(null);
  const current = sections && sectionAt(sections, page);
  const firstRow = sections && current ? sections.indexOf(current) - ROWS_OF_CONTEXT : 0;

  const add = async (title: string): Promise<void> => {
    await addSection(await appDatabase(), {
      id: randomUUID(),
      manualId: manual.id,
      title,
      pageNo: page,
    });
    reload();
  };
  const addButton = (
    <Button
      kind={sections?.length ? 'secondary' : 'primary'}
      icon={Plus}
      label="Add section here"
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen title="Sections" footer={Boolean(sections?.length) && <Footer>{addButton}</Footer>}>
      {failed && <ReadFailure what="The sections" onRetry={reload} />}
      {sections && (
        <List
          data={sections}
          keyExtractor={({ id }) => id}
          initialScrollIndex={firstRow > 0 ? firstRow : undefined}
          renderItem={({ item }) => (
            <SectionRow
              section={item}
              isCurrent={item === current}
              onOpen={open}
              onActions={setChosen}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={ListIcon}
              title="No sections yet"
              message={`Mark the pages that you come back to. You are on page ${page}.`}
            >
              {addButton}
            </EmptyState>
          }
        />
      )}
      {isAdding && (
        <FieldSheet
          title={`New section at p. ${page}`}
          field={{ label: 'Title', initial: '' }}
          schema={titleSchema}
          submitLabel="Save"
          onSubmit={add}
          onClose={() => setIsAdding(false)}
        />
      )}
      {chosen && (
        <SectionActions section={chosen} onChanged={reload} onClose={() => setChosen(null)} />
      )}
    </Screen>
  );
}
