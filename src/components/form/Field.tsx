import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../Icon';
import { Hint, Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function fieldFrame(error: string | undefined): string {
  return `flex-row items-center rounded-field border bg-page ${error ? 'border-danger' : 'border-outline'}`;
}

export function ErrorText({ text }: { text: string | undefined }): ReactNode {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  if (!text) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="error-outline" size={18} color="danger" />
      <Text variant="small" color="danger" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label" color="soft">
        {label}
      </Text>
      {children}
      <ErrorText text={error} />
      {hint && !error ? <Hint>{hint}</Hint> : null}
    </View>
  );
}
