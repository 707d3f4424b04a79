import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from '../../../shared/i18n';
import {
  FilterChips,
  ListToolbar,
  PagedList,
  Screen,
} from '../../../shared/ui';
import { CaseCard } from '../components/CaseCard';
import { useModerationCases, useOpenReportCount } from '../queries';
import type { CaseStatus } from '../types';

const STATUSES: CaseStatus[] = ['open', 'hidden', 'closed'];

export function ReportsScreen() {
  const { t } = useTranslation('moderation');
  const [status, setStatus] = useState<CaseStatus>('open');
  const { query, items } = useModerationCases(status);
  const openCount = useOpenReportCount();
  const statusOptions = STATUSES.map(value => ({
    value,
    label: t(`statuses.${value}.label`),
    count: value === 'open' && openCount > 0 ? openCount : undefined,
  }));

  return (
    <Screen title={t('queue.title')}>
      <ListToolbar>
        <FilterChips
          options={statusOptions}
          value={status}
          onChange={setStatus}
        />
      </ListToolbar>
      <PagedList
        query={query}
        items={items}
        keyExtractor={moderationCase => moderationCase.id}
        renderItem={moderationCase => (
          <CaseCard moderationCase={moderationCase} />
        )}
        empty={{
          icon: ShieldCheck,
          title: t(`statuses.${status}.emptyTitle`),
          message: t(`statuses.${status}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
