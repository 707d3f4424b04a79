import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { View } from 'react-native';

import { useTranslation } from '../i18n';
import { Button, Callout, Screen, ScreenScroll, useConfirm } from '../ui';
import { useFormSubmit } from './useFormSubmit';
import { useSystemBackLock } from './useSystemBackLock';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel: string;
  /** May navigate away without the discard confirmation. A thrown error is shown, and the input stays. */
  onSubmit: (values: Output) => unknown;
  secondaryAction?: { label: string; onSubmit: (values: Output) => unknown };
  /** Reports edits that `form` does not hold, such as attached images. */
  hasUnsavedChanges?: boolean;
  isDestructive?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  secondaryAction,
  hasUnsavedChanges = false,
  isDestructive = false,
  actions,
  children,
}: FormScreenProps<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const { createSubmitHandler, errorMessage, isSubmitting, isSubmittingRef } =
    useFormSubmit(form);
  const [pressedButton, setPressedButton] = useState<'primary' | 'secondary'>(
    'primary',
  );

  useSystemBackLock(isSubmitting);

  usePreventRemove(isDirty || hasUnsavedChanges, async ({ data }) => {
    const canLeave =
      isSubmittingRef.current ||
      (await confirm({
        title: t('discardChanges.title'),
        message: t('discardChanges.message'),
        confirmLabel: t('discard'),
        cancelLabel: t('discardChanges.keepEditing'),
        isDestructive: true,
      }));
    if (canLeave) {
      navigation.dispatch(data.action);
    }
  });

  function getButtonProps(
    button: typeof pressedButton,
    submitValues: (values: Output) => unknown,
  ) {
    return {
      isLoading: isSubmitting && pressedButton === button,
      isDisabled: isSubmitting && pressedButton !== button,
      onPress: () => {
        setPressedButton(button);
        createSubmitHandler(submitValues)();
      },
    };
  }

  const footer = (
    <>
      {errorMessage !== null && (
        <Callout tone="danger" message={errorMessage} />
      )}
      <View className="flex-row gap-3">
        {secondaryAction && (
          <Button
            variant="secondary"
            className="flex-1"
            label={secondaryAction.label}
            {...getButtonProps('secondary', secondaryAction.onSubmit)}
          />
        )}
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          className="flex-1"
          label={submitLabel}
          {...getButtonProps('primary', onSubmit)}
        />
      </View>
    </>
  );

  return (
    <Screen
      isBackDisabled={isSubmitting}
      title={title}
      actions={actions}
      footer={footer}
    >
      <ScreenScroll>
        <View className="gap-5">{children}</View>
      </ScreenScroll>
    </Screen>
  );
}
