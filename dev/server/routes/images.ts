import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../context';

export function registerImagesRoutes({ router }: ServerContext) {
  const uploadedIds: string[] = [];

  router.handle('post', '/buildings/{buildingId}/images', () => {
    const id = randomUUID();
    uploadedIds.push(id);
    return { id };
  });

  return { uploadedIds };
}
