import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { usePalette } from '../context/ThemeContext';
import { useDiscardGuard } from '../hooks/ui/useDiscardGuard';
import { problemText } from '../i18n/problemText';
import { bodyFont } from '../theme/fonts';
import { IconButton } from './Button';
import { ErrorText } from './form/Field';
import type { IconName } from './Icon';
import { Notice } from './Notice';
import { useBottomGap } from './Scroll';

interface Props {
  label: string;
  button: { icon: IconName; label: string };
  /** Throws a refusal to have the text stay, with the reason above it. */
  onSubmit(text: string): void;
  returnKey: 'submit' | 'newline';
  /** What goes above the field while something is typed. It may submit another text instead. */
  renderAbove?(typed: string, submit: (text: string) => void): ReactNode;
}

const GAP_ABOVE_KEYBOARD = 8;

/** Keeps what is above it clear of the home bar, or of the keyboard as that moves. */
function KeyboardRoom(): ReactNode {
  const gap = useBottomGap();
  // The library counts the height downwards, so it is negative.
  const { height } = useReanimatedKeyboardAnimation();
  const room = useAnimatedStyle(() => ({
    height: Math.max(gap, GAP_ABOVE_KEYBOARD - height.value),
  }));
  return <Animated.View style={room} />;
}

/** The floating field at the foot of a list or a chat. The keyboard stays up between entries. */
export function Composer({ label, button, onSubmit, returnKey, renderAbove }: Props): ReactNode {
  const { ink, soft, shade } = usePalette();
  const [text, setText] = useState('');
  const [problem, setProblem] = useState<string>();
  const input = useRef<TextInput>(null);
  // Android leaves the keyboard up under a sheet, which would then open behind it.
  useFocusEffect(useCallback(() => () => input.current?.blur(), []));
  const isBlank = text.trim() === '';
  useDiscardGuard(!isBlank);

  function submit(chosen: string): void {
    if (isBlank) return;
    try {
      onSubmit(chosen);
      setText('');
      setProblem(undefined);
    } catch (error) {
      setProblem(problemText(error));
    }
  }

  return (
    <>
      <View className="gap-2 px-5 pt-2">
        {!isBlank && renderAbove?.(text, submit)}
        <ErrorText text={problem} />
        <View
          style={{ boxShadow: `0 4px 16px ${shade}` }}
          className="flex-row items-end rounded-bubble border border-edge bg-card p-1.5"
        >
          <TextInput
            // A field of one line would turn pasted line breaks into spaces.
            multiline
            ref={input}
            submitBehavior={returnKey}
            onSubmitEditing={() => submit(text)}
            aria-label={label}
            placeholder={label}
            placeholderTextColor={soft}
            value={text}
            onChangeText={setText}
            style={{
              ...bodyFont,
              color: ink,
              flex: 1,
              minHeight: 44,
              maxHeight: 120,
              paddingHorizontal: 12,
              paddingVertical: 11,
            }}
          />
          <IconButton look="primary" {...button} onPress={() => submit(text)} />
        </View>
      </View>
      <KeyboardRoom />
    </>
  );
}

/** Stands in the composer's place for someone who may only read. */
export function ClosedComposer({ text }: { text: string }): ReactNode {
  return (
    <View style={{ paddingBottom: useBottomGap() }} className="px-5 pt-2">
      <Notice icon="lock" text={text} />
    </View>
  );
}
