import { useEffect, useRef, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import NativeActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';

import { Text } from '../components/Text';
import { useTheme } from '../theme/theme';

const SHEET_RADIUS = 24;
const MAX_HEIGHT_RATIO = 0.7;
const INDICATOR_STYLE = { width: 40, height: 5, marginTop: 8 };

interface SheetProps {
  isOpen: boolean;
  title?: string;
  /** Called once the sheet has closed, whether by the user or by `isOpen`. */
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({ isOpen, title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<ActionSheetRef>(null);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.show();
    } else if (sheetRef.current?.isOpen()) {
      sheetRef.current.hide();
    }
  }, [isOpen]);

  return (
    <NativeActionSheet
      ref={sheetRef}
      gestureEnabled
      onClose={() => onClose()}
      overlayColor={colors.scrim}
      defaultOverlayOpacity={0.5}
      indicatorStyle={{ ...INDICATOR_STYLE, backgroundColor: colors.border }}
      containerStyle={{
        backgroundColor: colors.card,
        borderTopLeftRadius: SHEET_RADIUS,
        borderTopRightRadius: SHEET_RADIUS,
      }}
    >
      {title ? (
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          className="px-4 pb-2 pt-3"
        >
          {title}
        </Text>
      ) : null}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
      >
        <View className="gap-3 px-4 pb-4 pt-1">{children}</View>
      </ScrollView>
    </NativeActionSheet>
  );
}
