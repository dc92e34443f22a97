import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { withRegionsDecimalMark } from '../../i18n/format';
import { t } from '../../i18n/translate';
import { bodyFont } from '../../theme/fonts';
import { IconButton } from '../Button';
import { SheetContext } from '../Sheet';
import { Field, fieldFrame, type FieldProps } from './Field';

const exact = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

/** The keyboard and autofill hint for each kind of text. */
const kinds = {
  sentence: {},
  paragraph: { multiline: true, textAlignVertical: 'top' },
  name: { autoCapitalize: 'words', autoCorrect: false },
  search: { ...exact, inputMode: 'search' },
  webLink: { ...exact, inputMode: 'url' },
  email: { ...exact, inputMode: 'email', autoComplete: 'email' },
  password: { ...exact, secureTextEntry: true, autoComplete: 'current-password' },
  newPassword: { ...exact, secureTextEntry: true, autoComplete: 'new-password' },
  signInCode: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  code: { ...exact, autoCapitalize: 'characters', autoComplete: 'off' },
  // No `maxLength`: it counts invisible marks, and counts the digits of some scripts twice.
  pin: { inputMode: 'numeric', secureTextEntry: true, autoComplete: 'off' },
  wholeNumber: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

interface Props
  extends FieldProps, Binding<string>, Pick<TextInputProps, 'placeholder' | 'autoFocus'> {
  kind?: keyof typeof kinds;
  /** For the last field of a form: the keyboard's return key submits it. */
  onSubmit?(): void;
}

export function TextField({
  label,
  hint,
  error,
  value,
  onChange,
  onSubmit,
  kind = 'sentence',
  ...props
}: Props): ReactNode {
  // The sheet's own input lifts it above the keyboard.
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  const { ink, soft } = usePalette();
  const [isRevealed, setIsRevealed] = useState(false);
  const [lastTyped, setLastTyped] = useState<string>();
  const traits: TextInputProps = kinds[kind];
  // A stored number is shown as the region writes it. What is typed stays as it is.
  const shown = kind === 'decimal' && value !== lastTyped ? withRegionsDecimalMark(value) : value;

  function type(text: string): void {
    setLastTyped(text);
    onChange(text);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View className={fieldFrame(error)}>
        <Input
          {...traits}
          {...props}
          aria-label={label}
          value={shown}
          onChangeText={type}
          onSubmitEditing={onSubmit}
          secureTextEntry={traits.secureTextEntry && !isRevealed}
          placeholderTextColor={soft}
          style={{
            ...bodyFont,
            color: ink,
            flex: 1,
            minWidth: 0,
            minHeight: traits.multiline ? 88 : 48,
            paddingHorizontal: 16,
            paddingVertical: 12,
          }}
        />
        {traits.secureTextEntry && (
          <IconButton
            look="quiet"
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            label={isRevealed ? t('common.hideText') : t('common.showText')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </Field>
  );
}
