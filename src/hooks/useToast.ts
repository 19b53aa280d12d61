import { createContext, useContext } from 'react';

export interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => unknown };
}

export const ToastContext = createContext<(toast: ToastOptions) => void>(() => {
  throw new Error('useToast requires a ToastProvider');
});

/** Returns a function that shows a toast in place of the current one. */
export function useToast() {
  return useContext(ToastContext);
}
