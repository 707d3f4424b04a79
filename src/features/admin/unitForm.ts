import { z } from 'zod';

import { TEXT_LIMITS, type Schemas } from '../../shared/api';
import { textSchema } from '../../shared/forms';
import { i18n } from '../../shared/i18n';
import {
  formatFloorInput,
  formatShare,
  parseArea,
  parseFloor,
  parseShare,
} from './unitValues';

function createParsedSchema<Value>(
  parse: (text: string) => Value | null,
  getMessage: () => string,
) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) {
      context.addIssue({ code: 'custom', message: getMessage() });
      return z.NEVER;
    }
    return value;
  });
}

export const unitSchema = z.object({
  wing: textSchema(TEXT_LIMITS.UnitWing),
  number: textSchema(TEXT_LIMITS.UnitNumber),
  floor: createParsedSchema(parseFloor, () =>
    i18n.t('admin:unitForm.floorError'),
  ),
  exclusiveArea: createParsedSchema(parseArea, () =>
    i18n.t('admin:unitForm.areaError'),
  ),
  ownerships: z.array(
    z.object({
      /** Null for an owner who is created with this save. */
      ownerId: z.string().nullable(),
      ownerName: z.string(),
      share: createParsedSchema(parseShare, () =>
        i18n.t('admin:unitForm.shareError'),
      ),
      isRepresentative: z.boolean(),
    }),
  ),
});

export type UnitFormInput = z.input<typeof unitSchema>;
export type UnitFormOutput = z.output<typeof unitSchema>;

export function buildUnitFormValues(unit?: Schemas['Unit']): UnitFormInput {
  return {
    wing: unit?.wing ?? '',
    number: unit?.number ?? '',
    floor: unit ? formatFloorInput(unit.floor) : '',
    exclusiveArea: unit ? String(unit.exclusiveArea) : '',
    ownerships: (unit?.ownerships ?? []).map(
      ({ ownerId, ownerName, share, isRepresentative }) => ({
        ownerId,
        ownerName,
        share: formatShare(share),
        isRepresentative,
      }),
    ),
  };
}
