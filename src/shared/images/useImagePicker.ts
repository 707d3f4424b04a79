import { useState } from 'react';

import { useServices, type LocalImage } from '../services';

const MAX_DIMENSION = 2048;
const MAX_FILE_BYTES = 10 * 1024 * 1024;

export type PickError = 'denied' | 'failed' | 'unreadable' | 'tooLarge';

/** Picks photos and compresses them for upload. */
export function useImagePicker() {
  const { imagePicker, imageResizer } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [pickError, setPickError] = useState<PickError | null>(null);

  async function compressImage(image: LocalImage): Promise<LocalImage | null> {
    try {
      const compressed = await imageResizer.resizeImage(image, MAX_DIMENSION);
      if (compressed.sizeBytes <= MAX_FILE_BYTES) {
        return compressed;
      }
      setPickError('tooLarge');
    } catch {
      setPickError('unreadable');
    }
    return null;
  }

  /** Returns the usable photos, and reports in `pickError` why any other was left out. */
  async function pickImages(selectionLimit: number): Promise<LocalImage[]> {
    setPickError(null);
    setIsPicking(true);
    try {
      const result = await imagePicker.pickImages({ selectionLimit });
      if (result.status !== 'picked') {
        setPickError(result.status === 'canceled' ? null : result.status);
        return [];
      }
      // Some Android pickers ignore `selectionLimit`. One photo at a time bounds memory use.
      const files: LocalImage[] = [];
      for (const image of result.images.slice(0, selectionLimit)) {
        const file = await compressImage(image);
        if (file) {
          files.push(file);
        }
      }
      return files;
    } finally {
      setIsPicking(false);
    }
  }

  return { pickImages, isPicking, pickError };
}
