import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';

import { useTranslation } from '../../shared/i18n';
import { useOptionalBuilding } from '../../shared/session';
import { EmptyState, Screen } from '../../shared/ui';

/** Replaces the navigator after a render error. Its action remounts the navigator at the initial route. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const buildingId = useOptionalBuilding()?.buildingId;

  function restartNavigation() {
    // A cached response that cannot be rendered would cause the same error again.
    if (buildingId) {
      queryClient.removeQueries({
        predicate: ({ queryKey }) => queryKey[1] === buildingId,
      });
    }
    resetErrorBoundary();
  }

  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title={t('errors.crashTitle')}
          message={t('errors.crashMessage')}
          action={{
            label: t('errors.crashAction'),
            onPress: restartNavigation,
          }}
        />
      </View>
    </Screen>
  );
}
