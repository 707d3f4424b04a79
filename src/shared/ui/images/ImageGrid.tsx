import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useTranslation } from '../../i18n';

/** Splits image indexes into rows: one row for up to three images, then a pair above rows of three. */
function groupIntoRows(count: number): number[][] {
  const indexes = Array.from({ length: count }, (_, index) => index);
  const firstRowLength = count <= 3 ? count : 2;
  const rows = [indexes.slice(0, firstRowLength)];
  for (let start = firstRowLength; start < count; start += 3) {
    rows.push(indexes.slice(start, start + 3));
  }
  return rows;
}

const ROW_ASPECT_CLASSES = ['aspect-[16/10]', 'aspect-[5/2]', 'aspect-[3/1]'];

interface ImageGridProps {
  count: number;
  renderImage: (index: number) => ReactNode;
  onPress?: (index: number) => void;
}

export function ImageGrid({ count, renderImage, onPress }: ImageGridProps) {
  const { t } = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <View className="gap-0.5 overflow-hidden rounded-xl">
      {groupIntoRows(count).map(row => (
        <View
          key={row[0]}
          className={clsx(
            'w-full flex-row gap-0.5',
            ROW_ASPECT_CLASSES[row.length - 1],
          )}
        >
          {row.map(index => {
            const label = t('photos.label', {
              position: index + 1,
              total: count,
            });
            return onPress ? (
              <Pressable
                key={index}
                role="button"
                aria-label={label}
                onPress={() => onPress(index)}
                className="flex-1 bg-muted active:opacity-80"
              >
                {renderImage(index)}
              </Pressable>
            ) : (
              <View
                key={index}
                accessible
                role="img"
                aria-label={label}
                className="flex-1 bg-muted"
              >
                {renderImage(index)}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}
