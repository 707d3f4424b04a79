import { ScrollView, useWindowDimensions, View } from 'react-native';
import Dialog from 'react-native-dialog';

import { useTranslation } from '../../i18n';
import { Button } from '../components/Button';
import { Text } from '../components/Text';
import { useTheme } from '../theme/theme';

const MAX_WIDTH = 340;
const SCREEN_MARGIN = 24;
const CONTENT_STYLE = { minWidth: 0, margin: 0, padding: 0, borderRadius: 24 };
const HEADER_STYLE = { margin: 0, padding: 0 };

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onResult,
}: ConfirmRequest & { onResult: (isConfirmed: boolean) => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const width = Math.min(MAX_WIDTH, windowSize.width - 2 * SCREEN_MARGIN);
  const cancel = () => onResult(false);
  return (
    <Dialog.Container
      visible
      onBackdropPress={cancel}
      onRequestClose={cancel}
      headerStyle={HEADER_STYLE}
      contentStyle={{ ...CONTENT_STYLE, width, backgroundColor: colors.card }}
    >
      <View
        role="alertdialog"
        aria-modal
        className="gap-5 rounded-3xl border border-border bg-card p-5"
      >
        <ScrollView
          alwaysBounceVertical={false}
          style={{ maxHeight: windowSize.height / 2 }}
          contentContainerClassName="gap-2"
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? <Text color="muted">{message}</Text> : null}
        </ScrollView>
        <View className="gap-2">
          <Button
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={() => onResult(true)}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('cancel')}
            onPress={cancel}
          />
        </View>
      </View>
    </Dialog.Container>
  );
}
