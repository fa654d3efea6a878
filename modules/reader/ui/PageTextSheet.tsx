import { type ReactElement, useCallback } from 'react';

import Sheet from '@/components/layout/Sheet';
import Text from '@/components/layout/Text';
import { useLoaded } from '@/hooks/useLoaded';
import { appDatabase } from '@/lib/db/appDatabase';
import { readPages } from '@/modules/library/data/pages';

type Props = { manualId: string; pageNo: number; onClose: () => void };

/** The page as text, for a screen reader or for large type. */
export default function PageTextSheet({ manualId, pageNo, onClose }: Props): ReactElement {
  const read = useCallback(async () => {
    const [page] = await readPages(await appDatabase(), manualId, [pageNo]);
    if (!page) return 'The text of this page has not been extracted yet.';
    return page.hasText ? page.text : 'This page has no text. It may be a scan or a drawing.';
  }, [manualId, pageNo]);
  const { value, failed } = useLoaded(read);
  return (
    <Sheet title={`Text of page ${pageNo}`} onClose={onClose}>
      <Text selectable>{failed ? 'The text of this page could not be read.' : value}</Text>
    </Sheet>
  );
}
