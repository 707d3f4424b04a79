import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from '../states/OfflineBanner';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const CONTENT_END_PADDING = 24;
const FLOATING_ACTION_CLEARANCE = 64;
const FILL_STYLE = { flex: 1 };

const ContentEndPaddingContext = createContext(CONTENT_END_PADDING);

/** Returns the bottom padding that keeps scrolled content clear of the home bar and floating button. */
export function useContentEndPadding(): number {
  return useContext(ContentEndPaddingContext);
}

export interface ScreenProps extends ScreenHeaderProps {
  children?: ReactNode;
  /** Pinned below the content and above the keyboard, with padding. */
  footer?: ReactNode;
  /** Pinned without padding. The content shrinks to stay visible above it and the keyboard. */
  composer?: ReactNode;
  floatingAction?: ReactNode;
}

export function Screen({
  children,
  footer,
  composer,
  floatingAction,
  ...headerProps
}: ScreenProps) {
  const insets = useSafeAreaInsets();
  // The tab bar covers the bottom inset of a tab screen.
  const bottomInset = headerProps.variant === 'tab' ? 0 : insets.bottom;
  const hasBottomBar = Boolean(footer || composer);
  const contentInset = hasBottomBar ? 0 : bottomInset;
  const contentEndPadding =
    CONTENT_END_PADDING +
    contentInset +
    (floatingAction ? FLOATING_ACTION_CLEARANCE : 0);

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Boolean(composer)}
        keyboardVerticalOffset={-bottomInset}
        style={FILL_STYLE}
      >
        <View style={{ paddingTop: insets.top }}>
          <ScreenHeader {...headerProps} />
          <OfflineBanner />
        </View>
        <View className="flex-1">
          <ContentEndPaddingContext.Provider value={contentEndPadding}>
            {children}
          </ContentEndPaddingContext.Provider>
          {floatingAction ? (
            <View
              className="absolute bottom-4 right-4"
              style={{ marginBottom: contentInset }}
            >
              {floatingAction}
            </View>
          ) : null}
        </View>
        {hasBottomBar && (
          <KeyboardStickyView
            enabled={!composer}
            offset={{ opened: bottomInset }}
          >
            <View
              className="border-t border-border bg-card"
              style={{ paddingBottom: bottomInset }}
            >
              {footer ? (
                <View className="gap-3 px-4 py-3">{footer}</View>
              ) : null}
              {composer}
            </View>
          </KeyboardStickyView>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
