import { useState } from 'react';

/** Holds the ids that are checked in a list. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function toggleId(id: string) {
    setSelectedIds(ids =>
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );
  }

  return { selectedIds, setSelectedIds, toggleId };
}
