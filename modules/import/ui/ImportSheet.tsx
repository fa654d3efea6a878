import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';

import Button from '@/components/controls/Button';
import Banner from '@/components/feedback/Banner';
import Sheet from '@/components/layout/Sheet';
import { useManual } from '@/modules/library/data/libraryStore';

import { cancelImport, openManual, pickAndImport, retryImport } from '../data/actions';
import { setSheet, useImports } from '../data/importStore';
import { importMessage } from '../logic/errors';

import ImportProgress from './ImportProgress';

/** Mounted at the root. It shows the import that the pilot last started, until they leave it. */
export default function ImportSheet(): ReactElement | null {
  const sheet = useImports((state) => state.sheet);
  const isListed = useManual(sheet?.id) !== undefined;
  if (!sheet) return null;

  const { id, name, failure } = sheet;
  const readNow = (
    <Button
      label="Read now"
      icon={BookOpen}
      kind={failure ? 'secondary' : 'primary'}
      disabled={!isListed}
      onPress={() => openManual(id)}
    />
  );
  const whileRunning = (
    <>
      {readNow}
      <Button label="Cancel" kind="quiet" onPress={() => void cancelImport(sheet)} />
    </>
  );
  const afterFailure = isListed ? (
    <>
      <Button label="Retry" onPress={() => void retryImport(id)} />
      {failure !== 'fileMissing' && readNow}
    </>
  ) : (
    <Button label="Choose another file" onPress={() => void pickAndImport()} />
  );

  return (
    <Sheet
      title={name}
      onClose={failure ? () => setSheet(null) : undefined}
      footer={failure ? afterFailure : whileRunning}
    >
      {failure ? (
        <Banner tone="danger" message={importMessage(failure)} />
      ) : (
        <ImportProgress id={id} />
      )}
    </Sheet>
  );
}
