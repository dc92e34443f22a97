import type BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation, useRoute, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { SECOND } from '../../../domain/time/durations';
import { useDiscardGuard } from './useDiscardGuard';
import { useStillOpen } from './useStillOpen';

const SLIDE = 0.2 * SECOND;

/** Any other action opens a screen in the sheet's place, which should not have to wait. */
const WAYS_BACK = ['GO_BACK', 'POP'];

interface PanelProps {
  ref: RefObject<BottomSheet | null>;
  onChange(index: number): void;
  onClose(): void;
}

/** Keeps a sheet's route until the sheet has slid down, asking first if text would be lost. */
export function useSlideOut(hasUnsavedText: boolean): PanelProps {
  const navigation = useNavigation();
  const route = useRoute();
  const isStillOpen = useStillOpen();
  const panel = useRef<BottomSheet>(null);
  const isUp = useRef(false);
  const wasSentDown = useRef(false);

  const slidesFor = useLatestCallback(
    ({ type }: NavigationAction) => isUp.current && WAYS_BACK.includes(type),
  );

  /** By now the route may have gone, or another may have opened over it. */
  function finish(action: NavigationAction): void {
    if (isStillOpen())
      navigation.dispatch({ ...action, source: route.key, target: navigation.getState()?.key });
  }

  const leave = useLatestCallback((action: NavigationAction) => {
    if (!slidesFor(action)) return navigation.dispatch(action);
    isUp.current = false;
    wasSentDown.current = true;
    panel.current?.forceClose({ duration: SLIDE });
    Keyboard.dismiss();
    // The sheet does not report the end of a slide that a finger interrupts.
    setTimeout(() => finish(action), SLIDE);
  });

  useDiscardGuard(hasUnsavedText, leave);
  useEffect(() => {
    if (hasUnsavedText) return;
    return navigation.addListener('beforeRemove', (event) => {
      if (!slidesFor(event.data.action)) return;
      event.preventDefault();
      leave(event.data.action);
    });
  }, [navigation, hasUnsavedText, slidesFor, leave]);

  return {
    ref: panel,
    onChange(index) {
      if (index >= 0) isUp.current = true;
    },
    onClose() {
      isUp.current = false;
      if (!wasSentDown.current) navigation.goBack();
    },
  };
}
