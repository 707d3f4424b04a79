import { clsx } from 'clsx';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { countCharacters } from '../../format';
import { useTranslation } from '../../i18n';
import { Icon } from '../components/Icon';
import { useTheme } from '../theme/theme';
import { CharacterCounter } from './TextField';

interface ComposerProps {
  placeholder: string;
  /** The caller reports a rejection to the user. The composer restores the text. */
  onSend: (text: string) => unknown;
  characterLimit: number;
  sendLabel?: string;
  isDisabled?: boolean;
  initialText?: string;
  /** Also reports the clear on send and the restore after a failure. */
  onChangeText?: (text: string) => void;
}

/** Owns its text, so that a keystroke does not re-render the list above it. */
export function Composer({
  placeholder,
  onSend,
  characterLimit,
  sendLabel,
  isDisabled = false,
  initialText = '',
  onChangeText,
}: ComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState(initialText);
  const latestTextRef = useRef(initialText);
  const trimmedText = text.trim();
  const canSend =
    !isDisabled &&
    trimmedText !== '' &&
    countCharacters(trimmedText) <= characterLimit;

  function updateText(nextText: string) {
    latestTextRef.current = nextText;
    setText(nextText);
    onChangeText?.(nextText);
  }

  async function sendText() {
    updateText('');
    try {
      await onSend(trimmedText);
    } catch {
      const newerText = latestTextRef.current;
      updateText(
        newerText === '' ? trimmedText : `${trimmedText}\n${newerText}`,
      );
    }
  }

  return (
    <View className="flex-row items-end gap-2 px-4 py-2">
      <View className="min-h-11 flex-1 justify-center rounded-3xl bg-muted px-4">
        <TextInput
          multiline
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={colors.mutedForeground}
          value={text}
          onChangeText={updateText}
          maxFontSizeMultiplier={2}
          className="max-h-32 py-2.5 text-[16px] text-foreground"
        />
      </View>
      <View className="items-end gap-1">
        <CharacterCounter text={trimmedText} limit={characterLimit} />
        <Pressable
          role="button"
          aria-label={sendLabel ?? t('send')}
          disabled={!canSend}
          onPress={sendText}
          className={clsx(
            'h-11 w-11 items-center justify-center rounded-full active:opacity-70',
            canSend ? 'bg-primary' : 'bg-muted',
          )}
        >
          <Icon
            icon={ArrowUp}
            size={22}
            color={canSend ? 'onPrimary' : 'muted'}
          />
        </Pressable>
      </View>
    </View>
  );
}
