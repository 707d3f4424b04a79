import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { TEXT_LIMITS, useApi, type Schemas } from '../../../shared/api';
import {
  FormDateTimeField,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  DetailSkeleton,
  QueryView,
  RowGroup,
  Screen,
  SegmentedControl,
  Text,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { AreaFields } from '../components/AreaFields';
import { ElectoratePreview } from '../components/ElectoratePreview';
import { ExclusionFields } from '../components/ExclusionFields';
import { RuleField } from '../components/RuleField';
import { useVote, useVoteMutation, VOTE_PATH } from '../queries';
import type { Vote } from '../types';
import {
  buildFormValues,
  buildVoteRequest,
  voteFormSchema,
  type VoteFormValues,
} from '../voteForm';

const KINDS = ['area', 'resolution'] as const;

export function VoteFormScreen({ route }: ScreenProps<'VoteForm'>) {
  const { voteId } = route.params;
  return voteId ? <DraftLoader voteId={voteId} /> : <VoteForm />;
}

function DraftLoader({ voteId }: { voteId: string }) {
  const { t } = useTranslation('votes');
  const query = useVote(voteId);
  // The form reads its values once, so it waits for the current draft.
  return query.data && !query.isPlaceholderData ? (
    <VoteForm draft={query.data} />
  ) : (
    <Screen title={t('form.editTitle')}>
      <QueryView query={query} skeleton={<DetailSkeleton />}>
        {() => <DetailSkeleton />}
      </QueryView>
    </Screen>
  );
}

function VoteForm({ draft }: { draft?: Vote }) {
  const { t } = useTranslation('votes');
  const form = useZodForm(voteFormSchema, buildFormValues(draft));
  const { control } = form;
  const { field: kind } = useController({ control, name: 'kind' });
  const { openVote, saveDraft } = useSaveVote(draft?.id);

  return (
    <FormScreen
      title={t(draft ? 'form.editTitle' : 'new')}
      form={form}
      submitLabel={t('form.open')}
      onSubmit={openVote}
      secondaryAction={{ label: t('form.saveDraft'), onSubmit: saveDraft }}
    >
      <View className="gap-2">
        <SegmentedControl
          options={KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
        <Text variant="secondary">{t(`form.kindHints.${kind.value}`)}</Text>
      </View>
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        characterLimit={TEXT_LIMITS.VoteTitle.maxLength}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('form.description')}
        characterLimit={TEXT_LIMITS.VoteDescription.maxLength}
        multiline
      />
      {kind.value === 'area' ? (
        <AreaFields control={control} />
      ) : (
        <RuleField control={control} />
      )}
      <FormDateTimeField
        control={control}
        name="deadline"
        label={t('detail.deadline')}
        minimumDate={new Date()}
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="showLiveTally"
          icon={Eye}
          title={t('form.liveTally')}
          subtitle={t('form.liveTallyHint')}
        />
      </RowGroup>
      {kind.value === 'resolution' && <ExclusionFields control={control} />}
      <ElectoratePreview control={control} />
    </FormScreen>
  );
}

function useSaveVote(voteId: string | undefined) {
  const { t } = useTranslation('votes');
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useNavigation<ScreenProps<'VoteForm'>['navigation']>();
  const { buildingId } = useBuilding();
  const save = useVoteMutation((body: Schemas['VoteRequest']) =>
    voteId
      ? api.put(VOTE_PATH, { path: { buildingId, id: voteId }, body })
      : api.post('/buildings/{buildingId}/votes', {
          path: { buildingId },
          body,
        }),
  );

  async function saveVote(values: VoteFormValues, status: 'draft' | 'open') {
    const vote = await save.mutateAsync(buildVoteRequest(values, status));
    toast.show(t(status === 'open' ? 'form.opened' : 'form.draftSaved'));
    if (voteId) {
      navigation.goBack();
    } else {
      navigation.replace('VoteDetail', { voteId: vote.id });
    }
  }

  async function openVote(values: VoteFormValues) {
    const isConfirmed = await confirm({
      title: t('form.openTitle'),
      message: t('form.openMessage'),
      confirmLabel: t('form.openConfirm'),
    });
    if (isConfirmed) {
      await saveVote(values, 'open');
    }
  }

  return {
    openVote,
    saveDraft: (values: VoteFormValues) => saveVote(values, 'draft'),
  };
}
