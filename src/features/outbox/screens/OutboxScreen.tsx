import CircleCheck from 'lucide-react-native/icons/circle-check';
import { FlatList } from 'react-native';
import { useTranslation } from '../../../shared/i18n';
import { EmptyState, Screen } from '../../../shared/ui';
import { useUnsentWrites } from '../../../shared/writeQueue';
import { UnsentWriteCard } from '../components/UnsentWriteCard';

/** Lists every unsent write, including those whose own screen is gone, such as a comment on a deleted post. */
export function OutboxScreen() {
  const { t } = useTranslation('writeQueue');
  return (
    <Screen title={t('outbox.title')}>
      <FlatList
        data={useUnsentWrites()}
        keyExtractor={write => String(write.sequence)}
        renderItem={({ item }) => <UnsentWriteCard write={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title={t('outbox.emptyTitle')}
            message={t('outbox.emptyMessage')}
          />
        }
        contentContainerClassName="grow gap-3 px-4 pb-12 pt-1"
      />
    </Screen>
  );
}
