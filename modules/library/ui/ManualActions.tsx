import Pencil from 'lucide-react-native/icons/pencil';
import Plane from 'lucide-react-native/icons/plane';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import Button from '@/components/controls/Button';
import ConfirmSheet from '@/components/feedback/ConfirmSheet';
import FieldSheet from '@/components/forms/FieldSheet';
import Sheet from '@/components/layout/Sheet';
import { deleteManual } from '@/modules/import';
import { aircraftSchema, type Manual } from '@/schemas/manual.schema';
import { titleSchema } from '@/schemas/title.schema';

import { changeManual } from '../data/libraryStore';

type Props = { manual: Manual; onClose: () => void };

export default function ManualActions({ manual, onClose }: Props): ReactElement {
  const [step, setStep] = useState<'menu' | 'rename' | 'aircraft' | 'delete'>('menu');
  switch (step) {
    case 'menu':
      return (
        <Sheet title={manual.title} onClose={onClose}>
          <Button kind="secondary" icon={Pencil} label="Rename" onPress={() => setStep('rename')} />
          <Button
            kind="secondary"
            icon={Plane}
            label="Edit aircraft"
            onPress={() => setStep('aircraft')}
          />
          <Button kind="danger" icon={Trash} label="Delete" onPress={() => setStep('delete')} />
        </Sheet>
      );
    case 'rename':
      return (
        <FieldSheet
          title="Rename manual"
          field={{ label: 'Title', initial: manual.title }}
          schema={titleSchema}
          submitLabel="Save"
          onSubmit={(title) => changeManual(manual.id, { title })}
          onClose={onClose}
        />
      );
    case 'aircraft':
      return (
        <FieldSheet
          title="Edit aircraft"
          field={{
            label: 'Aircraft',
            initial: manual.aircraft ?? '',
            placeholder: 'Type or registration',
          }}
          schema={aircraftSchema}
          submitLabel="Save"
          onSubmit={(aircraft) => changeManual(manual.id, { aircraft })}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          title="Delete this manual?"
          message={`“${manual.title}” will be removed from this device, with its sections, questions and translations.`}
          onDelete={() => deleteManual(manual.id)}
          onClose={onClose}
        />
      );
  }
}
