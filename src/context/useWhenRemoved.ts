import { useEffect, useRef } from 'react';

/** Calls back with each id that was in the list at the last render and no longer is. */
export function useWhenRemoved(
  ids: readonly string[] | undefined,
  onRemoved: (id: string) => void,
): void {
  const previous = useRef<readonly string[]>([]);
  useEffect(() => {
    if (!ids) return;
    const removed = previous.current.filter((id) => !ids.includes(id));
    previous.current = ids;
    removed.forEach(onRemoved);
  });
}
