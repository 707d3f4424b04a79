import { useRef, useState } from 'react';

import { useApi } from '../api';
import type { LocalImage } from '../services';
import { useBuilding } from '../session';
import type { ImageAttachment } from './imageAttachment';

/** Uploads a form's attachments. `uploadProgress` runs from 0 to 1, and is null while idle. */
export function useImageUpload() {
  const api = useApi();
  const { buildingId } = useBuilding();
  const [uploadProgress, setUploadProgress] = useState<number | null>(null);
  // Lets a resubmitted form skip the files that its earlier attempt uploaded.
  const imageIdsByUri = useRef(new Map<string, string>()).current;

  async function uploadFile(
    file: LocalImage,
    onProgress: (fraction: number) => void,
  ): Promise<string> {
    const uploadedId = imageIdsByUri.get(file.uri);
    if (uploadedId) {
      return uploadedId;
    }
    onProgress(0);
    const { id } = await api.upload('/buildings/{buildingId}/images', {
      path: { buildingId },
      file,
      onProgress,
    });
    imageIdsByUri.set(file.uri, id);
    return id;
  }

  /** Returns the ids of `images`, in their order. */
  async function uploadImages(
    images: readonly ImageAttachment[],
  ): Promise<string[]> {
    const imageIds: string[] = [];
    const reportProgress = (fraction: number) =>
      setUploadProgress((imageIds.length + fraction) / images.length);
    try {
      for (const image of images) {
        imageIds.push(
          image.file
            ? (image.id ?? (await uploadFile(image.file, reportProgress)))
            : image.id,
        );
      }
      return imageIds;
    } finally {
      setUploadProgress(null);
    }
  }

  return { uploadImages, uploadProgress };
}
