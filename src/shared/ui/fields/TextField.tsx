import { clsx } from 'clsx';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { countCharacters } from '../../format';
import { useTranslation } from '../../i18n';
import { IconButton } from '../components/Button';
import { Text } from '../components/Text';
import { useTheme } from '../theme/theme';
import { FieldFrame, type FieldProps } from './FieldFrame';

const COUNTER_VISIBILITY_RATIO = 0.8;

/** Appears once `text` approaches `limit`. */
export function CharacterCounter({
  text,
  limit,
}: {
  text: string;
  limit: number;
}) {
  const characterCount = countCharacters(text);
  if (characterCount < limit * COUNTER_VISIBILITY_RATIO) {
    return null;
  }
  return (
    <Text
      variant="caption"
      color={characterCount > limit ? 'destructive' : 'muted'}
    >
      {`${characterCount} / ${limit}`}
    </Text>
  );
}

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Forwards the input, so that a form can focus its first invalid field. */
  ref?: Ref<TextInput>;
  isPassword?: boolean;
  suffix?: string;
  characterLimit?: number;
}

export function TextField({
  label,
  error,
  hint,
  isPassword = false,
  suffix,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const validBorderClassName = isFocused ? 'border-primary' : 'border-input';

  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      counter={
        characterLimit !== undefined && (
          <CharacterCounter
            text={inputProps.value ?? ''}
            limit={characterLimit}
          />
        )
      }
    >
      <View
        className={clsx(
          'flex-row items-center rounded-xl border',
          inputProps.editable === false ? 'bg-muted' : 'bg-card',
          error ? 'border-destructive' : validBorderClassName,
        )}
      >
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.mutedForeground}
          maxFontSizeMultiplier={2}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...(isPassword && {
            secureTextEntry: !isPasswordVisible,
            autoCapitalize: 'none',
            autoCorrect: false,
          })}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={clsx(
            'min-w-0 flex-1 px-3.5 py-3 text-[16px] text-foreground',
            inputProps.multiline ? 'min-h-36' : 'min-h-12',
          )}
        />
        {suffix ? (
          <Text color="muted" className="pr-3.5">
            {suffix}
          </Text>
        ) : null}
        {isPassword && (
          <IconButton
            icon={isPasswordVisible ? EyeOff : Eye}
            color="muted"
            label={t(
              isPasswordVisible ? 'fields.hidePassword' : 'fields.showPassword',
            )}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
