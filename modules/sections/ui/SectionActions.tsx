import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import Button from '@/components/controls/Button';
import ConfirmSheet from '@/components/feedback/ConfirmSheet';
import FieldSheet from '@/components/forms/FieldSheet';
import Sheet from '@/components/layout/Sheet';
import { appDatabase } from '@/lib/db/appDatabase';
import type { Section } from '@/schemas/section.schema';
import { titleSchema } from '@/schemas/title.schema';

import { deleteSection, renameSection } from '../data/sections';

type Props = { section: Section; onChanged: () => void; onClose: () => void };

export default function SectionActions({ section, onChanged, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  switch (step) {
    case 'menu':
      return (
        <Sheet title={section.title} onClose={onClose}>
          <Button kind="secondary" icon={Pencil} label="Rename" onPress={() => setStep('rename')} />
          <Button kind="danger" icon={Trash} label="Delete" onPress={() => setStep('delete')} />
        </Sheet>
      );
    case 'rename':
      return (
        <FieldSheet
          title="Rename section"
          field={{ label: 'Title', initial: section.title }}
          schema={titleSchema}
          submitLabel="Save"
          onSubmit={async (title) =>
            renameSection(await appDatabase(), section.id, title).then(onChanged)
          }
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this section?"
          message={`“${section.title}” will leave this list. Its pages stay in the manual.`}
          onDelete={async () => deleteSection(await appDatabase(), section.id).then(onChanged)}
          onClose={onClose}
        />
      );
  }
}
