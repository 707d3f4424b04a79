import { View } from 'react-native';

import {
  QueryView,
  Screen,
  ScreenScroll,
  Skeleton,
  SkeletonGroup,
} from '../../../shared/ui';
import { BuildingSwitcher } from '../components/BuildingSwitcher';
import { HomeSections } from '../components/HomeSections';
import { Shortcuts } from '../components/Shortcuts';
import { UrgentNoticeCard } from '../components/UrgentNoticeCard';
import { WelcomeCard } from '../components/WelcomeCard';
import { useHome } from '../queries';

export function HomeScreen() {
  const query = useHome();
  const urgentNotice = query.data?.urgentNotice;

  return (
    <Screen variant="tab" titleSlot={<BuildingSwitcher />}>
      <ScreenScroll onRefresh={query.refetch}>
        <View className="gap-3">
          {urgentNotice && <UrgentNoticeCard notice={urgentNotice} />}
          <WelcomeCard />
        </View>
        <Shortcuts />
        <QueryView query={query} skeleton={<HomeSkeleton />}>
          {home => <HomeSections home={home} />}
        </QueryView>
      </ScreenScroll>
    </Screen>
  );
}

function HomeSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-4 w-28" />
      <Skeleton className="h-36 rounded-2xl" />
      <Skeleton className="mt-3 h-4 w-32" />
      <Skeleton className="h-28 rounded-2xl" />
      <Skeleton className="h-28 rounded-2xl" />
    </SkeletonGroup>
  );
}
