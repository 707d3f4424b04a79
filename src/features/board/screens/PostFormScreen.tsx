import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { TEXT_LIMITS } from '../../../shared/api';
import {
  FormScreen,
  FormTextField,
  textSchema,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import {
  ImageAttachmentsField,
  imageAttachmentsSchema,
} from '../../../shared/images';
import type { ScreenProps } from '../../../shared/navigation';
import { useBuilding } from '../../../shared/session';
import { QueryScreen } from '../../../shared/ui';
import type { Queued } from '../../../shared/writeQueue';
import { usePostWrites, type PostDraft } from '../hooks/useBoardWrites';
import { getPostImages, MAX_IMAGE_COUNT } from '../postImages';
import { usePost } from '../queries';
import type { Post } from '../types';

const postSchema = z.object({
  body: textSchema(TEXT_LIMITS.PostBody),
  images: imageAttachmentsSchema,
});

export function PostFormScreen({ route }: ScreenProps<'PostForm'>) {
  const { postId } = route.params;
  return postId ? <PostEditor postId={postId} /> : <PostForm />;
}

function PostEditor({ postId }: { postId: string }) {
  const { t } = useTranslation('board');
  return (
    <QueryScreen title={t('form.editTitle')} query={usePost(postId)}>
      {post => <PostForm post={post} />}
    </QueryScreen>
  );
}

function PostForm({ post }: { post?: Queued<Post> }) {
  const { t } = useTranslation(['board', 'common']);
  const navigation = useNavigation();
  const { name: buildingName } = useBuilding();
  const { createPost, updatePost } = usePostWrites();
  const form = useZodForm(postSchema, {
    body: post?.body ?? '',
    images: post ? getPostImages(post) : [],
  });
  const { field: imagesField } = useController({
    control: form.control,
    name: 'images',
  });

  async function savePost(draft: PostDraft) {
    await (post ? updatePost(post, draft) : createPost(draft));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={post ? t('form.editTitle') : t('new')}
      form={form}
      submitLabel={post ? t('common:save') : t('form.submit')}
      onSubmit={savePost}
    >
      <FormTextField
        control={form.control}
        name="body"
        label={t('form.body')}
        placeholder={t('form.placeholder')}
        hint={t('form.audience', { buildingName })}
        characterLimit={TEXT_LIMITS.PostBody.maxLength}
        multiline
        autoFocus={!post}
      />
      <ImageAttachmentsField
        label={t('form.photos')}
        value={imagesField.value}
        onChange={imagesField.onChange}
        maxCount={MAX_IMAGE_COUNT}
      />
    </FormScreen>
  );
}
