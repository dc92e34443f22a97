import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The header above the scroll view, and room for a hint or an error below the field. */
const CLEARANCE = 110;

/** A ref for a scroll view that then brings the focused field above the keyboard. */
export function useFocusedFieldInView(): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  const { top } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    // Android does this by itself.
    if (Platform.OS !== 'ios') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (field && navigation?.isFocused())
        scroller.current?.scrollResponderScrollNativeHandleToKeyboard(field, top + CLEARANCE, true);
    });
    return () => subscription.remove();
  }, [navigation, top]);
  return scroller;
}
