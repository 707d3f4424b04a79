import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileX from 'lucide-react-native/icons/file-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { ApiError } from '../../api';
import { getErrorMessage } from '../../format';
import { useTranslation } from '../../i18n';
import { EmptyState } from './EmptyState';

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

interface ErrorStateProps {
  /** Null stands for a request that is paused until the network returns. */
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const action = { label: t('retry'), onPress: onRetry };

  if (error === null || (error instanceof ApiError && error.isNetworkError)) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('errors.title')}
        message={t('errors.offlineMessage')}
        action={action}
      />
    );
  }
  if (isNotFoundError(error)) {
    return (
      <EmptyState
        icon={FileX}
        tone="neutral"
        title={t('errors.notFoundTitle')}
        message={t('errors.notFoundMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('errors.title')}
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
