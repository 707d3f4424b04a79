import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from '../../../shared/i18n';
import { ListRow, RowGroup } from '../../../shared/ui';
import { useUnsentWrites } from '../../../shared/writeQueue';

/** Links to the outbox. Renders nothing while everything is sent. */
export function OutboxLink() {
  const { t } = useTranslation('writeQueue');
  const navigation = useNavigation();
  const writes = useUnsentWrites();
  const failedCount = writes.filter(({ status }) => status === 'failed').length;
  if (writes.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon={CloudUpload}
        tone={failedCount > 0 ? 'danger' : 'warning'}
        title={t('outbox.title')}
        subtitle={
          failedCount > 0
            ? t('outbox.failedCount', { count: failedCount })
            : t('outbox.pendingCount', { count: writes.length })
        }
        onPress={() => navigation.navigate('Outbox')}
      />
    </RowGroup>
  );
}
