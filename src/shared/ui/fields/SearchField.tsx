import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { useTranslation } from '../../i18n';
import { IconButton } from '../components/Button';
import { Icon } from '../components/Icon';
import { useTheme } from '../theme/theme';

const DEBOUNCE_DELAY_MS = 250;

interface SearchFieldProps {
  placeholder: string;
  /** Receives the trimmed text after typing pauses. */
  onSearch: (searchText: string) => void;
  /** The applied search text. Changing it to an empty string clears the field. */
  value?: string;
}

export function SearchField({
  placeholder,
  onSearch,
  value,
}: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState(value ?? '');
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  useEffect(() => {
    if (value === '') {
      setText('');
    }
  }, [value]);

  function updateText(nextText: string, delayMs: number) {
    setText(nextText);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => onSearch(nextText.trim()), delayMs);
  }

  return (
    <View className="flex-row items-center rounded-xl border border-border bg-card pl-3.5">
      <Icon icon={Search} size={18} color="muted" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.mutedForeground}
        value={text}
        onChangeText={nextText => updateText(nextText, DEBOUNCE_DELAY_MS)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        className="min-h-11 min-w-0 flex-1 px-2.5 py-2 text-[16px] text-foreground"
      />
      {text !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={t('fields.clearSearch')}
          onPress={() => updateText('', 0)}
        />
      )}
    </View>
  );
}
