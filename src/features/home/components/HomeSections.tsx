import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Pin from 'lucide-react-native/icons/pin';
import UserPlus from 'lucide-react-native/icons/user-plus';

import type { Schemas } from '../../../shared/api';
import { useToday } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding } from '../../../shared/session';
import { ListRow, RowGroup, Section } from '../../../shared/ui';
import {
  CalendarItemRow,
  selectItemsOnDate,
  useItemsWithQueuedEvents,
} from '../../calendar';
import { NoticeCard } from '../../notices';
import { VoteCard } from '../../votes';

export function HomeSections({ home }: { home: Schemas['Home'] }) {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  const { isManager } = useBuilding();
  const today = useToday();
  const todayEvents = selectItemsOnDate(
    useItemsWithQueuedEvents(home.todayEvents),
    today,
  );
  const seeAllLabel = t('common:seeAll');

  return (
    <>
      {home.pendingMemberCount ? (
        <RowGroup>
          <ListRow
            icon={UserPlus}
            tone="warning"
            title={t('pending.title', { count: home.pendingMemberCount })}
            subtitle={t('pending.description')}
            onPress={() => navigation.navigate('PendingMembers')}
          />
        </RowGroup>
      ) : null}

      {home.openVotes.length > 0 && (
        <Section
          title={t('openVotes')}
          action={{
            label: seeAllLabel,
            onPress: () => navigation.navigate('Votes'),
          }}
        >
          {home.openVotes.map(vote => (
            <VoteCard key={vote.id} vote={vote} />
          ))}
        </Section>
      )}

      <Section
        title={t('pinned.title')}
        action={{
          label: seeAllLabel,
          onPress: () => navigation.navigate('Tabs', { screen: 'Notices' }),
        }}
      >
        {home.pinnedNotices.map(notice => (
          <NoticeCard key={notice.id} notice={notice} />
        ))}
        {home.pinnedNotices.length === 0 && (
          <RowGroup>
            <ListRow
              icon={Pin}
              tone="neutral"
              title={t('pinned.empty')}
              subtitle={t(
                isManager ? 'pinned.managerHint' : 'pinned.memberHint',
              )}
            />
          </RowGroup>
        )}
      </Section>

      <Section
        title={t('today.title')}
        action={{
          label: seeAllLabel,
          onPress: () =>
            navigation.navigate('Tabs', {
              screen: 'Calendar',
              params: { date: today },
            }),
        }}
      >
        <RowGroup>
          {todayEvents.map(item => (
            <CalendarItemRow key={item.id} item={item} date={today} />
          ))}
          {todayEvents.length === 0 && (
            <ListRow
              icon={CalendarCheck}
              tone="neutral"
              title={t('today.empty')}
              subtitle={t('today.addEvent')}
              onPress={() =>
                navigation.navigate('CalendarEventForm', { date: today })
              }
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}
