import { useRef, useState } from 'react';

/** Wraps `action` so that a call is ignored while the promise of an earlier call is pending. */
export function useExclusiveAction(action: () => unknown) {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second press that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    const result = action();
    if (!(result instanceof Promise)) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { runAction, isRunning };
}
