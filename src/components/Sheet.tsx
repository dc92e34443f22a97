import BottomSheet, {
  BottomSheetHandle,
  BottomSheetScrollView,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../context/ThemeContext';
import { useRequired } from '../context/useRequired';
import type { FormStatus } from '../hooks/forms/useCheckedForm';
import { useFocusedFieldInView } from '../hooks/ui/useFocusedFieldInView';
import { useSlideOut } from '../hooks/ui/useSlideOut';
import { t } from '../i18n/translate';
import { Button, IconButton } from './Button';
import { Text } from './Text';
import { ToastHost, useToastRoom } from './ToastHost';
import { useColumn } from './useColumn';

/** Enough for a toast of two lines, so that the sheet seldom has to move for one. */
const HEADROOM = 68;

interface SheetControls {
  /** Closes this many screens, the sheet included, without asking about what was typed. */
  leave(screens: number): void;
}

/** Null outside a sheet. */
export const SheetContext = createContext<SheetControls | null>(null);

interface Props extends PropsWithChildren {
  title: string;
  /** Gives the sheet its Save button, and closes it once saved. */
  form?: FormStatus;
  submitLabel?: string;
  /** Takes the place of closing. */
  onSaved?(): void;
}

/** The header cannot take props: the sheet would remount a handle that is made anew for them. */
const HeaderContext = createContext<Props | null>(null);

function SheetHeader(): ReactNode {
  const { title, form, submitLabel } = useRequired(HeaderContext);
  const navigation = useNavigation();
  return (
    <View className="gap-1 px-5 pb-3">
      <View className="flex-row items-center gap-3">
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {title}
        </Text>
        {form && (
          <Button
            label={submitLabel ?? t('common.save')}
            onPress={form.submit}
            isBusy={form.isSubmitting || form.isSaved}
          />
        )}
      </View>
      {form?.hasFieldErrors && (
        <Text variant="tag" color="danger" className="text-right">
          {t('common.checkFields')}
        </Text>
      )}
    </View>
  );
}

/** Holds the header, as Android drops taps on a sticky one in a view that has been scrolled. */
function Handle(props: BottomSheetHandleProps): ReactNode {
  return (
    <>
      <BottomSheetHandle {...props} />
      <SheetHeader />
    </>
  );
}

function Panel({
  hasUnsavedText,
  children,
}: {
  hasUnsavedText: boolean;
  children: ReactNode;
}): ReactNode {
  const slideOut = useSlideOut(hasUnsavedText);
  const { top } = useSafeAreaInsets();
  const toastRoom = useToastRoom();
  const { gutter } = useColumn();
  const { card, outline } = usePalette();
  return (
    <BottomSheet
      {...slideOut}
      // Left accessible, the whole sheet would be a single element to a screen reader.
      accessible={false}
      topInset={top + Math.max(HEADROOM, toastRoom)}
      enablePanDownToClose={!hasUnsavedText}
      keyboardBlurBehavior="restore"
      style={{ marginHorizontal: gutter }}
      backgroundStyle={{ backgroundColor: card, borderRadius: 32 }}
      handleComponent={Handle}
      handleIndicatorStyle={{ backgroundColor: outline }}
    >
      {children}
    </BottomSheet>
  );
}

/** The frame of a route that slides up over the screen behind it, so Android's back closes it. */
export function Sheet({ children, onSaved, ...header }: Props): ReactNode {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const { scroller, content, onLayout } = useFocusedFieldInView();
  const { isDirty = false, isSaved = false } = header.form ?? {};
  const [screensToLeave, setScreensToLeave] = useState<number | null>(null);
  const controls = useMemo(() => ({ leave: setScreensToLeave }), []);
  const isFinished = isSaved || screensToLeave !== null;
  const shouldClose = useIsFocused() && isFinished;

  const close = useEffectEvent(
    onSaved ?? (() => navigation.dispatch(StackActions.pop(screensToLeave ?? 1))),
  );
  useEffect(() => {
    if (shouldClose) close();
  }, [shouldClose]);

  return (
    <GestureHandlerRootView>
      <ToastHost>
        <Pressable
          accessible={false}
          onPress={navigation.goBack}
          className="absolute inset-0 bg-scrim"
        />
        <HeaderContext value={header}>
          <Panel hasUnsavedText={isDirty && !isFinished}>
            <BottomSheetScrollView
              ref={scroller}
              onLayout={onLayout}
              keyboardShouldPersistTaps="handled"
            >
              <View
                ref={content}
                style={{ paddingBottom: bottom + 24 }}
                className="gap-4 px-5 pt-1"
              >
                <SheetContext value={controls}>{children}</SheetContext>
              </View>
            </BottomSheetScrollView>
          </Panel>
        </HeaderContext>
      </ToastHost>
    </GestureHandlerRootView>
  );
}
