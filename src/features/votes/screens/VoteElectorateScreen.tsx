import BellRing from 'lucide-react-native/icons/bell-ring';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { AttachmentImage } from '../../../shared/images';
import type { ScreenProps } from '../../../shared/navigation';
import {
  Badge,
  Button,
  Card,
  FilterChips,
  ImageViewer,
  ListRow,
  ListToolbar,
  PagedList,
  Screen,
  SearchField,
  Text,
} from '../../../shared/ui';
import { ParticipationBar } from '../components/ParticipationBar';
import { useManagerActions } from '../hooks/useManagerActions';
import { useVoteText } from '../hooks/useVoteText';
import { useVote, useVoters } from '../queries';
import type { Vote, Voter } from '../types';

export function VoteElectorateScreen({
  route,
  navigation,
}: ScreenProps<'VoteElectorate'>) {
  const { voteId } = route.params;
  const { t } = useTranslation('votes');
  const [filter, setFilter] = useState<'notVoted' | 'voted'>('notVoted');
  const [search, setSearch] = useState('');
  const [viewedImageId, setViewedImageId] = useState<string | null>(null);
  const vote = useVote(voteId).data;
  const { query, items } = useVoters(voteId, filter === 'voted', search);
  const { remindVoters, isReminding } = useManagerActions(voteId);
  const participation = vote?.participation;
  const missingCount = participation
    ? participation.voterCount - participation.ballotCount
    : undefined;
  const isOpen = vote?.status === 'open';
  const canRecordBallots = isOpen && vote.kind === 'resolution';

  function getPressHandler(voter: Voter) {
    if (voter.imageId) {
      return () => setViewedImageId(voter.imageId);
    }
    return canRecordBallots && !voter.hasVoted
      ? () =>
          navigation.navigate('RecordBallot', {
            voteId,
            ownerId: voter.ownerId,
            ownerName: voter.name,
          })
      : undefined;
  }

  return (
    <Screen
      title={t('voters.title')}
      subtitle={vote?.title}
      footer={
        isOpen && missingCount !== 0 ? (
          <Button
            icon={BellRing}
            label={t('voters.remind')}
            isLoading={isReminding}
            onPress={remindVoters}
          />
        ) : undefined
      }
    >
      <ListToolbar>
        {participation && (
          <Card>
            <ParticipationBar participation={participation} isOpen={isOpen} />
          </Card>
        )}
        <SearchField
          placeholder={t('voters.search')}
          value={search}
          onSearch={setSearch}
        />
        <FilterChips
          options={[
            {
              value: 'notVoted',
              label: t('voters.notVoted'),
              count: missingCount,
            },
            {
              value: 'voted',
              label: t('voters.voted'),
              count: participation?.ballotCount,
            },
          ]}
          value={filter}
          onChange={setFilter}
        />
        {canRecordBallots && filter === 'notVoted' && (
          <Text variant="caption">{t('voters.recordHint')}</Text>
        )}
      </ListToolbar>
      <PagedList
        layout="rows"
        query={query}
        items={items}
        keyExtractor={voter => voter.ownerId}
        renderItem={voter => (
          <VoterRow
            vote={vote}
            voter={voter}
            onPress={getPressHandler(voter)}
          />
        )}
        empty={{
          icon: Users,
          title: t(filter === 'voted' ? 'voters.noneVoted' : 'voters.allVoted'),
        }}
        isFiltered={search !== ''}
        onClearFilters={() => setSearch('')}
      />
      <ImageViewer
        count={1}
        initialIndex={viewedImageId ? 0 : null}
        renderImage={() =>
          viewedImageId && (
            <AttachmentImage
              image={{ id: viewedImageId }}
              size="full"
              resizeMode="contain"
            />
          )
        }
        onClose={() => setViewedImageId(null)}
      />
    </Screen>
  );
}

interface VoterRowProps {
  vote: Vote | undefined;
  voter: Voter;
  onPress?: () => void;
}

function VoterRow({ vote, voter, onPress }: VoterRowProps) {
  const { t } = useTranslation('votes');
  const format = useFormat();
  const { getOptionLabel } = useVoteText();

  function renderBadge() {
    if (!voter.hasVoted) {
      return voter.hasAccount ? undefined : (
        <Badge label={t('voters.noAccount')} tone="warning" />
      );
    }
    const method =
      voter.method &&
      voter.method !== 'app' &&
      t(`voters.methods.${voter.method}`);
    const choice =
      vote && voter.optionId && getOptionLabel(vote, voter.optionId);
    const label = [choice, method].filter(Boolean).join(' · ');
    return label ? <Badge label={label} tone="neutral" /> : undefined;
  }

  return (
    <ListRow
      title={voter.name}
      subtitle={`${format.area(voter.votingPower)} · ${voter.unitLabels.join(', ')}`}
      trailing={<View>{renderBadge()}</View>}
      onPress={onPress}
    />
  );
}
