import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

import { TextField, type InputBoxProps } from '@/components/forms';
import { Button, Chip, ChipRow, Notice } from '@/components/ui';
import { useToast } from '@/contexts/ToastContext';
import { ApiError, type ApiErrorCode } from '@/types/errors';
import { describeError, describeFieldError } from '@/utils/describeError';
import { playSuccessHaptic } from '@/utils/haptics';

import { BottomSheet, SHEET_OPEN_DURATION_MS } from './BottomSheet';
import { DISCARD_DIALOG } from './discardDialog';

type ErrorTexts = Partial<Record<ApiErrorCode, string>>;

interface FieldSheetProps<Value> {
  title: string;
  label: string;
  hint?: string;
  initialText: string;
  schema: z.ZodType<Value, string>;
  inputProps: InputBoxProps;
  /** Common values that fill the field with one tap. */
  presets?: { label: string; text: string }[];
  submitLabel?: string;
  successMessage: string;
  /** Replaces the general wording of these errors. */
  errorTexts?: ErrorTexts;
  onSave: (value: Value) => Promise<void>;
  onClose: () => void;
}

function describeFailure(error: unknown, errorTexts?: ErrorTexts): string {
  if (!(error instanceof ApiError)) return describeError(error);
  const [fieldError] = Object.values(error.fieldErrors);
  if (error.code === 'invalid' && fieldError) {
    return describeFieldError(fieldError);
  }
  return errorTexts?.[error.code] ?? describeError(error);
}

/** Edits one value. After a failure it stays open, with the cause under the field. */
export function FieldSheet<Value>({
  title,
  label,
  hint,
  initialText,
  schema,
  inputProps,
  presets,
  submitLabel = 'Save',
  successMessage,
  errorTexts,
  onSave,
  onClose,
}: FieldSheetProps<Value>) {
  const showToast = useToast();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string>();
  const [isSaving, setIsSaving] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasTypedText =
    text.trim() !== '' &&
    text !== initialText &&
    !presets?.some(preset => preset.text === text);
  const inputRef = useRef<TextInput>(null);
  const hasPresets = presets !== undefined;

  // `autoFocus` opens no keyboard on Android, because the sheet's window has no focus yet.
  useEffect(() => {
    if (hasPresets) return undefined;
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      SHEET_OPEN_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [hasPresets]);

  function changeText(nextText: string) {
    setText(nextText);
    setError(undefined);
    setIsConfirmingDiscard(false);
  }

  function requestClose() {
    if (isSaving) return;
    if (hasTypedText) setIsConfirmingDiscard(true);
    else onClose();
  }

  async function submit() {
    if (isSaving) return;
    setIsConfirmingDiscard(false);
    const result = schema.safeParse(text);
    setError(result.error?.issues[0]?.message);
    if (!result.success) return;
    setIsSaving(true);
    try {
      await onSave(result.data);
      playSuccessHaptic();
      onClose();
      showToast({ message: successMessage });
    } catch (failure) {
      setError(describeFailure(failure, errorTexts));
      setIsSaving(false);
    }
  }

  return (
    <BottomSheet
      title={title}
      onClose={requestClose}
      footer={
        // The question is inline, because the sheet would cover a dialog.
        isConfirmingDiscard ? (
          <Notice
            tone={DISCARD_DIALOG.tone}
            icon={DISCARD_DIALOG.icon}
            title={DISCARD_DIALOG.title}
            message={DISCARD_DIALOG.message}
          >
            <Button
              variant="outline"
              label={DISCARD_DIALOG.cancelLabel}
              onPress={() => setIsConfirmingDiscard(false)}
            />
            <Button
              variant="outline"
              label={DISCARD_DIALOG.confirmLabel}
              onPress={onClose}
            />
          </Notice>
        ) : (
          <Button label={submitLabel} isLoading={isSaving} onPress={submit} />
        )
      }
    >
      <TextField
        ref={inputRef}
        label={label}
        hint={hint}
        error={error}
        value={text}
        onChangeText={changeText}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submit}
        {...inputProps}
      />
      {presets && (
        <ChipRow>
          {presets.map(preset => (
            <Chip
              key={preset.text}
              role="radio"
              label={preset.label}
              isSelected={preset.text === text}
              onPress={() => changeText(preset.text)}
            />
          ))}
        </ChipRow>
      )}
    </BottomSheet>
  );
}
