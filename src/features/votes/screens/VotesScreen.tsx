import VoteIcon from 'lucide-react-native/icons/vote';
import { useState } from 'react';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  FilterChips,
  FloatingActionButton,
  ListToolbar,
  PagedList,
  Screen,
} from '../../../shared/ui';
import { VoteCard } from '../components/VoteCard';
import { useVotes } from '../queries';
import type { VoteListFilter } from '../types';

const MEMBER_FILTERS: VoteListFilter[] = ['open', 'closed'];
const MANAGER_FILTERS: VoteListFilter[] = [...MEMBER_FILTERS, 'draft'];

export function VotesScreen({ navigation }: ScreenProps<'Votes'>) {
  const { t } = useTranslation('votes');
  const { isManager } = useBuilding();
  const [filter, setFilter] = useState<VoteListFilter>('open');
  const { query, items } = useVotes(filter);
  const filters = isManager ? MANAGER_FILTERS : MEMBER_FILTERS;

  return (
    <Screen
      title={t('title')}
      floatingAction={
        isManager && (
          <FloatingActionButton
            label={t('new')}
            onPress={() => navigation.navigate('VoteForm', {})}
          />
        )
      }
    >
      <ListToolbar>
        <FilterChips
          options={filters.map(value => ({
            value,
            label: t(`filters.${value}`),
          }))}
          value={filter}
          onChange={setFilter}
        />
      </ListToolbar>
      <PagedList
        query={query}
        items={items}
        keyExtractor={vote => vote.id}
        renderItem={vote => <VoteCard vote={vote} />}
        empty={{
          icon: VoteIcon,
          title: t(`empty.${filter}.title`),
          message:
            isManager && filter === 'open'
              ? t('empty.managerMessage')
              : t(`empty.${filter}.message`),
        }}
      />
    </Screen>
  );
}
