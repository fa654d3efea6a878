import HardDrive from 'lucide-react-native/icons/hard-drive';
import Trash from 'lucide-react-native/icons/trash';
import prettyBytes from 'pretty-bytes';
import { type ReactElement, useState } from 'react';

import Button from '@/components/controls/Button';
import ConfirmSheet from '@/components/feedback/ConfirmSheet';
import Group from '@/components/layout/Group';
import Row from '@/components/layout/Row';
import Text from '@/components/layout/Text';
import { useLoaded } from '@/hooks/useLoaded';
import { deleteAllManuals, storageUsed } from '@/modules/import';
import { useLibrary } from '@/modules/library/data/libraryStore';

export default function StorageGroup(): ReactElement {
  const count = useLibrary(({ manuals }) => manuals.length);
  const { value: bytes, reload } = useLoaded(storageUsed);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Group title="Storage">
        <Row
          icon={HardDrive}
          tone="success"
          label="Storage used"
          description={`${count} ${count === 1 ? 'manual' : 'manuals'} on this device`}
          trailing={
            bytes !== undefined && (
              <Text variant="label" testID="settings-storage">
                {prettyBytes(bytes)}
              </Text>
            )
          }
        />
      </Group>
      <Button
        kind="danger"
        icon={Trash}
        label="Delete all manuals"
        disabled={count === 0}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Delete all manuals?"
          message="Every manual will be removed from this device, with its sections, questions and translations. Your purchase stays."
          onDelete={() => deleteAllManuals().finally(reload)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
