import { z } from 'zod';

import { TEXT_LIMITS } from '../../shared/api';
import { textSchema } from '../../shared/forms';
import { i18n } from '../../shared/i18n';
import { imageAttachmentsSchema } from '../../shared/images';
import { NOTICE_TYPES, type Notice } from './noticeTypes';

export const MAX_NOTICE_IMAGES = 10;

export const noticeFormSchema = z
  .object({
    type: z.enum(NOTICE_TYPES),
    title: textSchema(TEXT_LIMITS.NoticeTitle),
    body: textSchema(TEXT_LIMITS.NoticeBody),
    eventStart: z.date().nullable(),
    eventEnd: z.date().nullable(),
    images: imageAttachmentsSchema,
    pinned: z.boolean(),
    notifyAgain: z.boolean(),
  })
  .refine(
    ({ eventStart, eventEnd }) =>
      !eventStart || !eventEnd || eventEnd >= eventStart,
    {
      path: ['eventEnd'],
      error: () => i18n.t('notices:form.endBeforeStart'),
    },
  );

export type NoticeFormValues = z.infer<typeof noticeFormSchema>;

export function buildFormValues(notice?: Notice): NoticeFormValues {
  return {
    type: notice?.type ?? 'general',
    title: notice?.title ?? '',
    body: notice?.body ?? '',
    eventStart: notice?.eventStart ? new Date(notice.eventStart) : null,
    eventEnd: notice?.eventEnd ? new Date(notice.eventEnd) : null,
    images: notice?.images.map(id => ({ id })) ?? [],
    pinned: Boolean(notice?.pinned || notice?.pinsOnPublish),
    notifyAgain: false,
  };
}

export function buildRequestFields(
  { type, title, body, pinned, eventStart, eventEnd }: NoticeFormValues,
  imageIds: string[],
) {
  return {
    type,
    title,
    body,
    pinned,
    eventStart: eventStart?.toISOString() ?? null,
    // The form hides the end while there is no start.
    eventEnd: eventStart && eventEnd ? eventEnd.toISOString() : null,
    images: imageIds,
  };
}
