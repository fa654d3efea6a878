import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useManual } from '@/modules/library/data/libraryStore';

type Props = { manualId: string };

/** Returns to the manual that was on screen, unless a link has asked for another screen. */
export default function Reopen({ manualId }: Props): null {
  const isThere = useManual(manualId) !== undefined;
  const [shouldOpen] = useState(usePathname() === '/' && isThere);
  useEffect(() => {
    if (shouldOpen) router.push(`/manual/${manualId}`);
  }, [shouldOpen, manualId]);
  return null;
}
