import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Button, type ButtonProps } from './Button';

/** A shortcut behind a row. Screen readers skip it, so the same action must be there to tap. */
export function Swipe({
  action,
  children,
}: PropsWithChildren<{ action: ButtonProps | null }>): ReactNode {
  return (
    <Swipeable
      enabled={action !== null}
      overshootRight={false}
      renderRightActions={(_progress, _translation, { close }) =>
        action && (
          <View aria-hidden className="justify-center pl-2">
            <Button
              {...action}
              onPress={() => {
                close();
                return action.onPress();
              }}
            />
          </View>
        )
      }
    >
      {children}
    </Swipeable>
  );
}
