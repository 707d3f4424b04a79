import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../i18n';
import { Card } from '../components/Card';

const PLACEHOLDER_KEYS = [0, 1, 2, 3, 4, 5];

export function Skeleton({ className }: { className: string }) {
  return (
    <View
      className={clsx(
        'bg-border/70',
        !className.includes('rounded') && 'rounded-lg',
        className,
      )}
    />
  );
}

/** Announces a group of placeholder shapes as one loading indicator. */
export function SkeletonGroup({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('loading')}
      className={clsx('flex-1 overflow-hidden', className)}
    >
      {children}
    </View>
  );
}

export function CardListSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-2">
      {PLACEHOLDER_KEYS.map(key => (
        <Card key={key} className="gap-3">
          <Skeleton className="h-5 w-20 rounded-full" />
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-3 w-full" />
          <Skeleton className="h-3 w-1/2" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function RowListSkeleton() {
  return (
    <SkeletonGroup className="px-4">
      {PLACEHOLDER_KEYS.map(key => (
        <View key={key} className="flex-row items-center gap-3 py-4">
          <Skeleton className="h-10 w-10 rounded-full" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-1/2" />
            <Skeleton className="h-3 w-3/4" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function GridSkeleton() {
  return (
    <SkeletonGroup className="flex-row flex-wrap content-start px-2.5">
      {PLACEHOLDER_KEYS.map(key => (
        <View key={key} className="w-1/2 gap-2 p-1.5 pb-4">
          <Skeleton className="h-32 w-full rounded-2xl" />
          <Skeleton className="h-4 w-3/4" />
          <Skeleton className="h-3 w-1/2" />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function DetailSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-2">
      <Skeleton className="h-6 w-24 rounded-full" />
      <Skeleton className="h-7 w-4/5" />
      <Skeleton className="h-4 w-2/5" />
      <Skeleton className="my-3 h-24 w-full rounded-2xl" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-2/3" />
    </SkeletonGroup>
  );
}
