import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pin from 'lucide-react-native/icons/pin';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { TEXT_LIMITS } from '../../../shared/api';
import {
  FormDateTimeField,
  FormScreen,
  FormSwitchRow,
  FormTextField,
  useZodForm,
} from '../../../shared/forms';
import { useTranslation } from '../../../shared/i18n';
import { ImageAttachmentsField, useImageUpload } from '../../../shared/images';
import { useAssertOnline } from '../../../shared/offline';
import { RowGroup, useToast } from '../../../shared/ui';
import { createClientId } from '../../../shared/writeQueue';
import {
  buildFormValues,
  buildRequestFields,
  MAX_NOTICE_IMAGES,
  noticeFormSchema,
  type NoticeFormValues,
} from '../noticeForm';
import type { Notice } from '../noticeTypes';
import { useCreateNotice, useUpdateNotice } from '../queries';
import { NoticeTypeField } from './NoticeTypeField';

/** Creates a notice, or edits `notice`. */
export function NoticeForm({ notice }: { notice?: Notice }) {
  const { t } = useTranslation(['notices', 'common']);
  const navigation = useNavigation();
  const toast = useToast();
  const assertOnline = useAssertOnline();
  const creation = useCreateNotice();
  const update = useUpdateNotice();
  const { uploadImages, uploadProgress } = useImageUpload();
  // A retry after a timeout repeats the id, so it cannot publish a duplicate.
  const [newNoticeId] = useState(createClientId);

  const form = useZodForm(noticeFormSchema, buildFormValues(notice));
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: imagesField } = useController({ control, name: 'images' });
  const eventStart = useWatch({ control, name: 'eventStart' });
  const isPublished = notice?.status === 'published';

  async function saveNotice(
    values: NoticeFormValues,
    status: Notice['status'],
  ) {
    assertOnline();
    const fields = {
      ...buildRequestFields(values, await uploadImages(values.images)),
      status,
    };
    await (notice
      ? update.mutateAsync({
          ...fields,
          id: notice.id,
          notifyAgain: values.notifyAgain,
        })
      : creation.mutateAsync({ ...fields, id: newNoticeId }));
    toast.show(t(isPublished ? 'toasts.saved' : `toasts.${status}`));
    navigation.goBack();
  }

  const typeHint = t(
    typeField.value === 'urgent' ? 'form.urgentHint' : 'form.regularHint',
  );

  return (
    <FormScreen
      title={t(notice ? 'form.editTitle' : 'new')}
      form={form}
      submitLabel={t(isPublished ? 'common:save' : 'publish')}
      onSubmit={values => saveNotice(values, 'published')}
      secondaryAction={
        isPublished
          ? undefined
          : {
              label: t('form.saveDraft'),
              onSubmit: values => saveNotice(values, 'draft'),
            }
      }
    >
      <NoticeTypeField
        value={typeField.value}
        onChange={typeField.onChange}
        hint={isPublished ? undefined : typeHint}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('form.title')}
        placeholder={t('form.titlePlaceholder')}
        characterLimit={TEXT_LIMITS.NoticeTitle.maxLength}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={control}
        name="body"
        multiline
        label={t('form.body')}
        placeholder={t('form.bodyPlaceholder')}
        characterLimit={TEXT_LIMITS.NoticeBody.maxLength}
      />
      <ImageAttachmentsField
        label={t('form.images')}
        value={imagesField.value}
        onChange={imagesField.onChange}
        maxCount={MAX_NOTICE_IMAGES}
        uploadProgress={uploadProgress}
      />
      <FormDateTimeField
        control={control}
        name="eventStart"
        label={t('form.eventStart')}
        hint={t('form.eventHint')}
        isClearable
      />
      {eventStart && (
        <FormDateTimeField
          control={control}
          name="eventEnd"
          label={t('form.eventEnd')}
          minimumDate={eventStart}
          isClearable
        />
      )}
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="pinned"
          icon={Pin}
          title={t('pin')}
          subtitle={t('form.pinHint')}
        />
        {isPublished && (
          <FormSwitchRow
            control={control}
            name="notifyAgain"
            icon={BellRing}
            title={t('notifyAgain')}
            subtitle={t('notifyAgainHint')}
          />
        )}
      </RowGroup>
    </FormScreen>
  );
}
