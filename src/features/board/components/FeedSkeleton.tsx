import { View } from 'react-native';
import { Card, Skeleton, SkeletonGroup } from '../../../shared/ui';

export function FeedSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4 pt-1">
      {[0, 1, 2].map(index => (
        <Card key={index} className="gap-3">
          <View className="flex-row items-center gap-3">
            <Skeleton className="h-10 w-10 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-1/3" />
              <Skeleton className="h-3 w-1/2" />
            </View>
          </View>
          <Skeleton className="h-4 w-full" />
          <Skeleton className="h-4 w-2/3" />
          {index === 0 && <Skeleton className="h-28 w-full rounded-xl" />}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
