import { z } from 'zod';
import { TEXT_LIMITS, type Schemas } from '../../shared/api';
import { textSchema } from '../../shared/forms';
import { i18n } from '../../shared/i18n';
import type { Vote } from './types';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 10;
export const RESOLUTION_RULES = [
  'ordinary',
  'commonAreaChange',
  'bylaws',
  'withoutMeeting',
  'reconstruction',
] as const;

const HOUR_MS = 60 * 60 * 1000;
const DEFAULT_DURATION_HOURS = 7 * 24;
const DEFAULT_THRESHOLD_PCT = 50;

/** Accepts a decimal comma, which some phone keypads offer instead of a point. */
function parseThreshold(text: string): number {
  return /^\d{1,3}([.,]\d{1,2})?$/.test(text.trim())
    ? Number(text.replace(',', '.'))
    : NaN;
}

// The form holds the fields of both kinds, so that switching the kind loses no input.
const uncheckedFields = z.object({
  title: textSchema(TEXT_LIMITS.VoteTitle),
  description: textSchema(TEXT_LIMITS.VoteDescription),
  deadline: z.date().refine(deadline => deadline.getTime() > Date.now(), {
    error: () => i18n.t('votes:form.deadlinePast'),
  }),
  showLiveTally: z.boolean(),
  options: z.array(z.object({ label: z.string() })),
  threshold: z.string(),
  rule: z.enum(RESOLUTION_RULES).nullable(),
  exclusions: z.array(
    z.object({
      ownerId: z.string(),
      ownerName: z.string(),
      reason: z.string(),
    }),
  ),
});

const areaSchema = uncheckedFields.extend({
  kind: z.literal('area'),
  options: z
    .array(z.object({ label: textSchema(TEXT_LIMITS.VoteOptionLabel) }))
    .superRefine((options, context) => {
      options.forEach(({ label }, index) => {
        if (
          label !== '' &&
          options.findIndex(option => option.label === label) < index
        ) {
          context.addIssue({
            code: 'custom',
            path: [index, 'label'],
            message: i18n.t('votes:form.duplicateOption'),
          });
        }
      });
    }),
  threshold: z
    .string()
    .refine(text => parseThreshold(text) > 0 && parseThreshold(text) <= 100, {
      error: () => i18n.t('votes:form.thresholdInvalid'),
    }),
});

const resolutionSchema = uncheckedFields.extend({
  kind: z.literal('resolution'),
  rule: uncheckedFields.shape.rule.refine(Boolean, {
    error: () => i18n.t('votes:form.matterRequired'),
  }),
  exclusions: z.array(
    z.object({
      ownerId: z.string(),
      ownerName: z.string(),
      reason: textSchema(TEXT_LIMITS.ExclusionReason),
    }),
  ),
});

export const voteFormSchema = z.discriminatedUnion('kind', [
  areaSchema,
  resolutionSchema,
]);

export type VoteFormValues = z.infer<typeof voteFormSchema>;

export function buildFormValues(draft?: Vote): VoteFormValues {
  const defaultDeadline =
    (Math.ceil(Date.now() / HOUR_MS) + DEFAULT_DURATION_HOURS) * HOUR_MS;
  return {
    kind: draft?.kind ?? 'area',
    title: draft?.title ?? '',
    description: draft?.description ?? '',
    deadline: new Date(draft?.deadline ?? defaultDeadline),
    showLiveTally: draft?.showLiveTally ?? false,
    options:
      draft?.kind === 'area'
        ? draft.options.map(({ label }) => ({ label }))
        : [{ label: '' }, { label: '' }],
    threshold: String(draft?.thresholdPct ?? DEFAULT_THRESHOLD_PCT),
    rule: draft?.rule ?? null,
    exclusions: draft?.exclusions ?? [],
  };
}

export function buildVoteRequest(
  values: VoteFormValues,
  status: 'draft' | 'open',
): Schemas['VoteRequest'] {
  const { kind, title, description, showLiveTally } = values;
  const common = {
    kind,
    title,
    description,
    showLiveTally,
    status,
    deadline: values.deadline.toISOString(),
  };
  return kind === 'area'
    ? {
        ...common,
        options: values.options,
        thresholdPct: parseThreshold(values.threshold),
      }
    : {
        ...common,
        rule: values.rule,
        exclusions: values.exclusions.map(({ ownerId, reason }) => ({
          ownerId,
          reason,
        })),
      };
}
