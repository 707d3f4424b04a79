import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { formatShare, isWholeShare } from '../unitValues';

function appendShare(label: string, share: Schemas['Share']): string {
  return isWholeShare(share) ? label : `${label} (${formatShare(share)})`;
}

export function useRegisterFormat() {
  const { t } = useTranslation('admin');
  const format = useFormat();

  function formatUnit({
    wing,
    number,
  }: Pick<Schemas['Unit'], 'wing' | 'number'>) {
    return wing === null
      ? t('units.label', { number })
      : t('units.labelWithWing', { wing, number });
  }

  function formatOwners(ownerships: Schemas['OwnershipSnapshot'][]) {
    const labels = ownerships.map(({ ownerName, share }) =>
      appendShare(ownerName, share),
    );
    return labels.join(', ') || t('units.noOwner');
  }

  function formatOwnedUnits(units: Schemas['OwnedUnit'][]) {
    const labels = units.map(unit => appendShare(formatUnit(unit), unit.share));
    return labels.join(' · ') || t('owners.noUnits');
  }

  function formatFloorAndArea({
    floor,
    exclusiveArea,
  }: Pick<Schemas['Unit'], 'floor' | 'exclusiveArea'>) {
    return `${format.floor(floor)} · ${format.area(exclusiveArea)}`;
  }

  return { formatUnit, formatOwners, formatOwnedUnits, formatFloorAndArea };
}
