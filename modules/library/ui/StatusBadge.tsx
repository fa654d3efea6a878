import type { ReactElement } from 'react';

import Badge from '@/components/feedback/Badge';
import { isIndexWhole, useImportProgress } from '@/modules/import';
import type { Manual } from '@/schemas/manual.schema';

type Props = { manual: Manual };

export default function StatusBadge({ manual }: Props): ReactElement {
  const progress = useImportProgress(manual.id);
  if (manual.status === 'failed') return <Badge tone="danger" label="Failed" />;
  if (isIndexWhole(manual)) return <Badge tone="success" label="Ready" />;
  const work = manual.status === 'importing' ? 'Importing' : 'Updating';
  const share = progress ? ` ${Math.floor((100 * progress.done) / progress.total)}%` : '';
  return <Badge tone="info" label={work + share} />;
}
