import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import type { Tally, Vote } from '../types';

/** The server lists a resolution's options in this order. */
const RESOLUTION_OPTION_KEYS = ['for', 'against', 'abstain'] as const;

/** Wording that several vote screens share. */
export function useVoteText() {
  const { t } = useTranslation('votes');
  const format = useFormat();

  function getOptionLabel(vote: Vote, optionId: string | null): string {
    const index = vote.options.findIndex(option => option.id === optionId);
    const resolutionKey = RESOLUTION_OPTION_KEYS[index];
    return vote.kind === 'resolution' && resolutionKey
      ? t(`resolutionOptions.${resolutionKey}`)
      : (vote.options[index]?.label ?? '');
  }

  function formatVerdict(vote: Vote, tally: Tally): string {
    return tally.passed
      ? t('result.adopted', {
          option: getOptionLabel(vote, tally.leadingOptionId),
        })
      : t('result.notAdopted');
  }

  function formatOwnerCount(count: number): string {
    return t('ownerCount', { count, formattedCount: format.number(count) });
  }

  function formatBallotCount(
    participation: NonNullable<Vote['participation']>,
  ): string {
    return t('detail.ballotCount', {
      cast: format.number(participation.ballotCount),
      total: format.number(participation.voterCount),
    });
  }

  /** Returns null for a majority that is reached. */
  function formatShortfalls({
    owners,
    area,
  }: NonNullable<Tally['resolution']>) {
    return {
      owners:
        owners.shortfall > 0
          ? t('result.moreOwners', {
              count: owners.shortfall,
              formattedCount: format.number(owners.shortfall),
            })
          : null,
      area:
        area.shortfall > 0
          ? t('result.moreArea', { area: format.area(area.shortfall) })
          : null,
    };
  }

  return {
    getOptionLabel,
    formatVerdict,
    formatOwnerCount,
    formatBallotCount,
    formatShortfalls,
  };
}
