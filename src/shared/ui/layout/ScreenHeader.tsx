import { NavigationContext } from '@react-navigation/native';
import { clsx } from 'clsx';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../i18n';
import { IconButton } from '../components/Button';
import { Text } from '../components/Text';

/** The actions that every tab's header ends with. The tab navigator provides them. */
export const TabHeaderActionsContext = createContext<ReactNode>(null);

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string | null;
  variant?: 'detail' | 'tab';
  /** Replaces the title and subtitle. */
  titleSlot?: ReactNode;
  actions?: ReactNode;
  isBackDisabled?: boolean;
}

export function ScreenHeader({
  title,
  subtitle,
  variant = 'detail',
  titleSlot,
  actions,
  isBackDisabled,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const tabActions = useContext(TabHeaderActionsContext);
  const isTab = variant === 'tab';
  const hasBackButton = !isTab && navigation?.canGoBack() === true;

  if (!hasBackButton && !title && !titleSlot && !actions) {
    return null;
  }
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1 pr-2',
        isTab ? 'min-h-16 py-2.5' : 'min-h-14 py-1.5',
        hasBackButton ? 'pl-1' : 'pl-4',
      )}
    >
      {hasBackButton && (
        <IconButton
          icon={ArrowLeft}
          label={t('back')}
          isDisabled={isBackDisabled}
          onPress={navigation.goBack}
        />
      )}
      <View className="flex-1">
        {titleSlot}
        {!titleSlot && title ? (
          <Text
            role="heading"
            variant={isTab ? 'tabTitle' : 'headerTitle'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </Text>
        ) : null}
        {!titleSlot && subtitle ? (
          <Text
            variant={isTab ? 'secondary' : 'caption'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
      {isTab && tabActions}
    </View>
  );
}
