import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { TEXT_LIMITS, useApi } from '../../../shared/api';
import {
  FormScreen,
  FormSelectField,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../../shared/forms';
import { i18n, useTranslation } from '../../../shared/i18n';
import {
  ImageAttachmentsField,
  imageAttachmentsSchema,
  useImageUpload,
} from '../../../shared/images';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import {
  Avatar,
  Card,
  QueryView,
  Screen,
  SegmentedControl,
  Text,
  useConfirm,
  useToast,
} from '../../../shared/ui';
import { useVoteText } from '../hooks/useVoteText';
import { useVote, useVoteMutation, VOTE_PATH } from '../queries';
import type { Vote } from '../types';

const METHODS = ['paper', 'proxy'] as const;

const commonFields = z.object({
  optionId: z
    .string()
    .min(1, { error: () => i18n.t('votes:record.choiceRequired') }),
  images: imageAttachmentsSchema.refine(images => images.length === 1, {
    error: () => i18n.t('votes:record.photoRequired'),
  }),
});

const schema = z.discriminatedUnion('method', [
  commonFields.extend({ method: z.literal('paper'), proxyName: z.string() }),
  commonFields.extend({
    method: z.literal('proxy'),
    proxyName: textSchema(TEXT_LIMITS.ProxyName),
  }),
]);

type FormValues = z.infer<typeof schema>;

export function RecordBallotScreen({ route }: ScreenProps<'RecordBallot'>) {
  const { voteId, ownerId, ownerName } = route.params;
  const { t } = useTranslation('votes');
  const query = useVote(voteId);
  return query.data ? (
    <RecordBallotForm
      vote={query.data}
      ownerId={ownerId}
      ownerName={ownerName}
    />
  ) : (
    <Screen title={t('record.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface RecordBallotFormProps {
  vote: Vote;
  ownerId: string;
  ownerName: string;
}

function RecordBallotForm({ vote, ownerId, ownerName }: RecordBallotFormProps) {
  const { t } = useTranslation('votes');
  const api = useApi();
  const confirm = useConfirm();
  const toast = useToast();
  const navigation = useNavigation();
  const { buildingId } = useBuilding();
  const { getOptionLabel } = useVoteText();
  const { uploadImages, uploadProgress } = useImageUpload();
  const form = useZodForm(schema, {
    method: 'paper',
    proxyName: '',
    optionId: '',
    images: [],
  });
  const { control } = form;
  const { field: method } = useController({ control, name: 'method' });
  const photo = useController({ control, name: 'images' });

  const record = useVoteMutation(async (values: FormValues) => {
    const [imageId = ''] = await uploadImages(values.images);
    const proxyName = values.method === 'proxy' ? values.proxyName : null;
    return api.post(`${VOTE_PATH}/recorded-ballots`, {
      path: { buildingId, id: vote.id },
      body: { ownerId, optionId: values.optionId, proxyName, imageId },
    });
  });

  async function recordBallot(values: FormValues) {
    const isConfirmed = await confirm({
      title: t('record.confirmTitle', {
        option: getOptionLabel(vote, values.optionId),
        name: ownerName,
      }),
      message: t('record.confirmMessage'),
      confirmLabel: t('record.confirm'),
    });
    if (isConfirmed) {
      await record.mutateAsync(values);
      toast.show(t('record.done'));
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t('record.title')}
      form={form}
      submitLabel={t('record.submit')}
      onSubmit={recordBallot}
    >
      <Card className="flex-row items-center gap-3">
        <Avatar name={ownerName} />
        <View className="flex-1">
          <Text variant="heading">{ownerName}</Text>
          <Text variant="secondary">{vote.title}</Text>
        </View>
      </Card>
      <SegmentedControl
        options={METHODS.map(value => ({
          value,
          label: t(`voters.methods.${value}`),
        }))}
        value={method.value}
        onChange={method.onChange}
      />
      {method.value === 'proxy' && (
        <FormTextField
          control={control}
          name="proxyName"
          label={t('record.proxyName')}
        />
      )}
      <FormSelectField
        control={control}
        name="optionId"
        label={t('record.choice')}
        placeholder={t('ballot.choose')}
        hint={t('record.hint')}
        options={vote.options.map(({ id }) => ({
          value: id,
          label: getOptionLabel(vote, id),
        }))}
      />
      <ImageAttachmentsField
        label={t('record.photo')}
        maxCount={1}
        value={photo.field.value}
        onChange={photo.field.onChange}
        error={photo.fieldState.error?.message}
        uploadProgress={uploadProgress}
      />
    </FormScreen>
  );
}
