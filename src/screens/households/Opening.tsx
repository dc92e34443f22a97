import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { SignOutButton } from '../accounts/SignOutButton';

/** Shown until a phone or a board has a household's basics. Its children are the ways on. */
export function Opening({
  live,
  children,
}: PropsWithChildren<ComponentProps<typeof Pending>>): ReactNode {
  return (
    <Screen>
      <Scroll>
        <View className="py-8">
          <Logo />
        </View>
        <Pending live={live} />
        {live.status !== 'loading' && (
          <>
            {children}
            <SignOutButton />
          </>
        )}
      </Scroll>
    </Screen>
  );
}
