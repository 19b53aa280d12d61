import type { SerializedError } from '@reduxjs/toolkit';
import { formatRequestError } from '../../i18n/formatRequestError';
import { Notice } from '../Notice';

interface Props {
  error: SerializedError | undefined;
}

export function RequestErrorNotice({ error }: Props) {
  // A 401 opens sign-in, which has its own message.
  if (!error || error.code === 'unauthorized') {
    return null;
  }
  return <Notice message={formatRequestError(error.code)} />;
}
