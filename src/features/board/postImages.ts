import type { ImageAttachment } from '../../shared/images';
import type { Queued } from '../../shared/writeQueue';
import type { Post } from './types';

export const MAX_IMAGE_COUNT = 5;

/** The images of a queued post can still be files on the device. */
export function getPostImages(post: Queued<Post>): ImageAttachment[] {
  return post.queuedWrite?.images ?? post.images.map(id => ({ id }));
}
