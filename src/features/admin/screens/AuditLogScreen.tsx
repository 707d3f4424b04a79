import ScrollText from 'lucide-react-native/icons/scroll-text';

import { useFormat } from '../../../shared/format';
import { useTranslation } from '../../../shared/i18n';
import { PagedList, Screen } from '../../../shared/ui';
import { AuditEntryRow } from '../components/AuditEntryRow';
import { ListSectionHeader } from '../components/ListSectionHeader';
import { useAuditEntries } from '../queries';

export function AuditLogScreen() {
  const { t } = useTranslation('auditLog');
  const format = useFormat();
  const { query, items } = useAuditEntries();

  function getLocalDate(index: number) {
    const entry = items[index];
    return entry && format.localDate(entry.createdAt);
  }

  return (
    <Screen title={t('title')}>
      <PagedList
        layout="rows"
        query={query}
        items={items}
        keyExtractor={entry => String(entry.id)}
        renderItem={(entry, index) => (
          <>
            {getLocalDate(index - 1) !== getLocalDate(index) && (
              <ListSectionHeader title={format.day(entry.createdAt)} />
            )}
            <AuditEntryRow entry={entry} />
          </>
        )}
        empty={{
          icon: ScrollText,
          title: t('emptyTitle'),
          message: t('emptyMessage'),
        }}
      />
    </Screen>
  );
}
