import { useState } from 'react';
import { useApi } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { useBuilding } from '../../../shared/session';
import { useConfirm, useToast } from '../../../shared/ui';
import { useVoteMutation, VOTE_PATH } from '../queries';
import type { Vote } from '../types';
import { useVoteText } from './useVoteText';

export function useCastBallot(voteId: string) {
  const { t } = useTranslation('votes');
  const api = useApi();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const { buildingId } = useBuilding();
  const { getOptionLabel } = useVoteText();
  const [selectedOptionId, selectOption] = useState<string | null>(null);
  const path = { buildingId, id: voteId };

  const cast = useVoteMutation(async (optionId: string) => {
    try {
      await api.post(`${VOTE_PATH}/ballots`, { path, body: { optionId } });
    } catch (error) {
      // The ballot may be stored although its response was lost.
      const vote = await api.get(VOTE_PATH, { path }).catch(() => null);
      if (vote?.myBallot?.optionId !== optionId) {
        throw error;
      }
    }
  });

  async function castBallot(vote: Vote) {
    if (!selectedOptionId) {
      return;
    }
    const isConfirmed = await confirm({
      title: t('ballot.confirmTitle', {
        option: getOptionLabel(vote, selectedOptionId),
      }),
      message: t('ballot.confirmMessage', {
        area: format.area(vote.myVotingPower),
      }),
      confirmLabel: t('ballot.confirm'),
    });
    if (isConfirmed) {
      cast.mutate(selectedOptionId, {
        onSuccess: () => toast.show(t('ballot.recorded')),
        onError: toast.showError,
      });
    }
  }

  return {
    selectedOptionId,
    selectOption,
    castBallot,
    isCasting: cast.isPending,
  };
}
