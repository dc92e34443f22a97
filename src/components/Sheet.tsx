import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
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
import type { FormStatus } from '../hooks/forms/useCheckedForm';
import { useDiscardGuard } from '../hooks/ui/useDiscardGuard';
import { useFocusedFieldInView } from '../hooks/ui/useFocusedFieldInView';
import { t } from '../i18n/translate';
import { Button, IconButton } from './Button';
import { Text } from './Text';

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

function SheetHeader({ title, form, submitLabel }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View className="gap-1 bg-card px-5 pb-3">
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
            isBusy={form.isSubmitting}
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

/** The frame of a route that slides up over the screen behind it, so Android's back closes it. */
export function Sheet({ children, onSaved, ...header }: Props): ReactNode {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const { card, outline } = usePalette();
  const scroller = useFocusedFieldInView();
  const { isDirty = false, isSaved = false } = header.form ?? {};
  const [screensToLeave, setScreensToLeave] = useState<number | null>(null);
  const controls = useMemo(() => ({ leave: setScreensToLeave }), []);
  const isFinished = isSaved || screensToLeave !== null;
  const shouldClose = useIsFocused() && isFinished;
  useDiscardGuard(isDirty && !isFinished);

  const close = useEffectEvent(
    onSaved ?? (() => navigation.dispatch(StackActions.pop(screensToLeave ?? 1))),
  );
  useEffect(() => {
    if (shouldClose) close();
  }, [shouldClose]);

  return (
    <GestureHandlerRootView>
      <Pressable
        accessible={false}
        onPress={navigation.goBack}
        className="absolute inset-0 bg-scrim"
      />
      <BottomSheet
        // Left accessible, the whole sheet would be a single element to a screen reader.
        accessible={false}
        topInset={top + 12}
        enablePanDownToClose={!isDirty}
        onClose={navigation.goBack}
        keyboardBlurBehavior="restore"
        backgroundStyle={{ backgroundColor: card, borderRadius: 32 }}
        handleIndicatorStyle={{ backgroundColor: outline }}
      >
        <BottomSheetScrollView
          ref={scroller}
          stickyHeaderIndices={[0]}
          keyboardShouldPersistTaps="handled"
        >
          <SheetHeader {...header} />
          <View style={{ paddingBottom: bottom + 24 }} className="gap-4 px-5 pt-1">
            <SheetContext value={controls}>{children}</SheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </GestureHandlerRootView>
  );
}
