import { useRef, type RefObject } from 'react';
import { TextInput, type ScrollView, type View } from 'react-native';

/** For the hint or the error beneath a field. */
export const ROOM_BELOW_FIELD = 48;

interface FieldInView {
  scroller: RefObject<ScrollView | null>;
  content: RefObject<View | null>;
  onLayout(): void;
}

/** A tall sheet shrinks to clear the keyboard, which can leave the focused field below its edge. */
export function useFocusedFieldInView(): FieldInView {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function onLayout(): void {
    const field = TextInput.State.currentlyFocusedInput();
    const frame = scroller.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!field || !frame || !content.current?.contains(field)) return;
    const hidden = field.getBoundingClientRect().bottom + ROOM_BELOW_FIELD - frame.bottom;
    const scrolled = frame.top - content.current.getBoundingClientRect().top;
    if (hidden > 0) scroller.current?.scrollTo({ y: scrolled + hidden, animated: false });
  }

  return { scroller, content, onLayout };
}
