import { useRef, useState } from 'react';
import type { PhotoOrigin } from '../platform/photoPicker';
import { useDependencies } from './useDependencies';

export interface PhotoPickFailure {
  status: 'denied' | 'failed';
  origin: PhotoOrigin;
}

/** `pickFailure` describes the last pick until the next one. `PhotoPickNotice` displays it. */
export function usePhotoPicker() {
  const { photoPicker } = useDependencies();
  const [pickFailure, setPickFailure] = useState<PhotoPickFailure | null>(null);
  const isPickingRef = useRef(false);

  /** Resolves with a Base64 JPEG, or with null if none was picked or a picker is already open. */
  async function pickPhoto(origin: PhotoOrigin): Promise<string | null> {
    if (isPickingRef.current) {
      return null;
    }
    isPickingRef.current = true;
    setPickFailure(null);
    try {
      const result = await photoPicker.pickPhoto(origin);
      if (result.status === 'denied' || result.status === 'failed') {
        setPickFailure({ status: result.status, origin });
      }
      return result.status === 'picked' ? result.jpegBase64 : null;
    } finally {
      isPickingRef.current = false;
    }
  }

  return { pickPhoto, pickFailure };
}
