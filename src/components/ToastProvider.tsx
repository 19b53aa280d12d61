import { type ReactNode, useEffect, useState } from 'react';
import { ToastContext, type ToastOptions } from '../hooks/useToast';
import { Toast } from './Toast';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

interface Props {
  children: ReactNode;
}

export function ToastProvider({ children }: Props) {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}
