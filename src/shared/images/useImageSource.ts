import { useMemo } from 'react';
import { Platform, type ImageSourcePropType } from 'react-native';

import { useServices } from '../services';
import { useBuilding, useSession } from '../session';

export type ImageSize = 'thumbnail' | 'full';

/** Returns the authorized `source` of an uploaded image, or null when there is no `imageId`. */
export function useImageSource(
  imageId: string | null | undefined,
  size: ImageSize,
): ImageSourcePropType | null {
  const { apiBaseUrl } = useServices();
  const { token } = useSession();
  const { buildingId } = useBuilding();
  return useMemo(() => {
    if (!imageId) {
      return null;
    }
    const baseUrl = apiBaseUrl.replace(/\/$/, '');
    const source = {
      uri: `${baseUrl}/buildings/${buildingId}/images/${imageId}?size=${size}`,
      headers: { Authorization: `Bearer ${token}` },
    };
    // React Native on Android sends `headers` only when the source is an array.
    return Platform.OS === 'android' ? [source] : source;
  }, [apiBaseUrl, buildingId, imageId, size, token]);
}
