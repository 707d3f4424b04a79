import Building from 'lucide-react-native/icons/building';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Flag from 'lucide-react-native/icons/flag';
import KeyRound from 'lucide-react-native/icons/key-round';
import User from 'lucide-react-native/icons/user';
import Vote from 'lucide-react-native/icons/vote';

import type { Schemas } from '../../../shared/api';
import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { ListRow } from '../../../shared/ui';

/** The first pattern that matches an action's name gives its icon. */
const CATEGORIES = [
  { pattern: /^(vote|ballot|ownerExcluded)/, icon: Vote, tone: 'highlight' },
  { pattern: /^(content|report)/, icon: Flag, tone: 'danger' },
  { pattern: /^(unit|ownerships|register)/, icon: DoorClosed, tone: 'success' },
  { pattern: /^owner/, icon: KeyRound, tone: 'warning' },
  { pattern: /^member/, icon: User, tone: 'info' },
] as const;

export function AuditEntryRow({ entry }: { entry: Schemas['AuditLogEntry'] }) {
  const { t } = useTranslation(['auditLog', 'common']);
  const format = useFormat();
  const { action, subject, details } = entry;
  const category = CATEGORIES.find(({ pattern }) => pattern.test(action));
  const member = entry.memberName ?? t('common:deletedUser');
  const actor = entry.isCommandLine
    ? t('commandLine')
    : (entry.actorName ?? t('common:deletedUser'));
  const isCompanyCleared = action === 'memberCompanyChanged' && subject === '';

  function describeDetails(): string {
    if (action === 'registerImported') {
      return t('importCounts', {
        added: details.addedUnitCount,
        changed: details.changedUnitCount,
      });
    }
    if (typeof details.area === 'number') {
      const areas = new Set([
        details.previousArea ?? details.area,
        details.area,
      ]);
      return [...areas].map(area => format.area(Number(area))).join(' → ');
    }
    const { owners, previousName, voteTitle, reason } = details;
    return [
      owners,
      previousName && `${previousName} → ${subject}`,
      voteTitle,
      reason,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <ListRow
      icon={category?.icon ?? Building}
      tone={category?.tone ?? 'neutral'}
      title={
        isCompanyCleared
          ? t('companyCleared', { member })
          : t(`actions.${action}`, { member, subject })
      }
      subtitle={[
        `${actor} · ${format.time(entry.createdAt)}`,
        describeDetails(),
      ]
        .filter(Boolean)
        .join('\n')}
    />
  );
}
