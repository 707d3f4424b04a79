import { z } from 'zod';

import type { LocalImage } from '../services';

/** An image that the server has (`id`), one on the device (`file`), or both once it is uploaded. */
export type ImageAttachment =
  { id: string; file?: undefined } | { id?: string; file: LocalImage };

export const imageAttachmentsSchema = z.array(z.custom<ImageAttachment>());

export function getAttachmentKey(image: ImageAttachment): string {
  return image.file ? image.file.uri : image.id;
}
