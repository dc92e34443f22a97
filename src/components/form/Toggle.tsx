import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { usePalette } from '../../context/ThemeContext';
import { useAction } from '../../hooks/ui/useAction';
import { Spinner } from '../Spinner';
import { Hint, Text } from '../Text';
import { Touch } from '../Touch';
import type { FieldProps } from './Field';

interface Props extends FieldProps {
  value: boolean;
  /** If it returns a promise, a spinner shows until that settles. */
  onChange(value: boolean): unknown;
  isDisabled?: boolean;
  leading?: ReactNode;
}

/** The whole line is the control, as the switch alone is a small target. */
export function Toggle({ label, hint, value, onChange, isDisabled, leading }: Props): ReactNode {
  const { fill, outline, white } = usePalette();
  const change = useAction(onChange);
  return (
    <Touch
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => change.run(!value)}
      className="flex-row items-center gap-3"
    >
      {leading}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {hint ? <Hint>{hint}</Hint> : null}
      </View>
      {change.isRunning && <Spinner />}
      <View aria-hidden pointerEvents="none">
        <Switch
          value={value}
          disabled={isDisabled}
          trackColor={{ true: fill, false: outline }}
          thumbColor={white}
        />
      </View>
    </Touch>
  );
}
