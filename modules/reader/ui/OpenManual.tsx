import { Redirect } from 'expo-router';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';

import { useManual } from '@/modules/library/data/libraryStore';
import { resumePage } from '@/modules/library/logic/manual';
import { closeReadAloud } from '@/modules/read-aloud';
import { endSearch } from '@/modules/search';
import type { Manual } from '@/schemas/manual.schema';
import { useReader } from '@/state/readerStore';
import { useSettings } from '@/state/settingsStore';

import { keepPlace } from '../data/keepPlace';

type Props = { id: string; children: ReactNode };

const ManualContext = createContext<Manual | null>(null);

export function useOpenManual(): Manual {
  const manual = use(ManualContext);
  if (!manual) throw new Error('No manual is open');
  return manual;
}

/** Holds a manual open for its screens: the place in it, its search and its speech. */
export default function OpenManual({ id, children }: Props): ReactElement | null {
  const manual = useManual(id);
  const [firstPage] = useState(manual && resumePage(manual));
  const isOpen = useReader(({ manualId }) => manualId === id);

  useEffect(() => {
    if (!firstPage) return;
    useReader.getState().open(id, firstPage);
    const stopKeepingPlace = keepPlace(id);
    return () => {
      stopKeepingPlace();
      closeReadAloud();
      endSearch();
      useReader.getState().close();
      useSettings.setState({ openManualId: null });
    };
  }, [id, firstPage]);

  if (!manual) return <Redirect href="/" />;
  return isOpen ? <ManualContext value={manual}>{children}</ManualContext> : null;
}
