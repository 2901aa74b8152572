import {useEffect, useState} from 'react';

import {useJournalStore} from '@/store/journalStore';
import {seriesEntry} from '@/store/seriesPages';
import type {Photo} from '@/types/records';

/** The photo at a place in a series. After a change it stays until the next is read. */
export function usePhotoAt(
  projectId: string,
  index: number,
): Photo | undefined {
  const revision = useJournalStore(state => state.revision);
  const [read, setRead] = useState<{index: number; photo?: Photo}>();

  useEffect(() => {
    let wanted = true;
    void seriesEntry(projectId, index, revision).loading.then(
      photo => wanted && setRead({index, photo}),
    );
    return () => {
      wanted = false;
    };
  }, [projectId, index, revision]);

  return (
    seriesEntry(projectId, index, revision).photo ??
    (read?.index === index ? read.photo : undefined)
  );
}
