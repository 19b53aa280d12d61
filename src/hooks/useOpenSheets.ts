import { useEffect, useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let openSheetCount = 0;

function changeOpenSheetCount(change: 1 | -1): void {
  openSheetCount += change;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useRegisterOpenSheet(): void {
  useEffect(() => {
    changeOpenSheetCount(1);
    return () => changeOpenSheetCount(-1);
  }, []);
}

/** A sheet that opens without a press waits for this, since iOS presents one modal at a time. */
export function useIsAnySheetOpen(): boolean {
  return useSyncExternalStore(subscribe, () => openSheetCount > 0);
}
