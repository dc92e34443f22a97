import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { SignOutButton } from '../accounts/SignOutButton';

export function BoardOpeningScreen({ live }: ComponentProps<typeof Pending>): ReactNode {
  return (
    <Screen>
      <Scroll>
        <View className="py-8">
          <Logo />
        </View>
        <Pending live={live} />
        {live.status !== 'loading' && <SignOutButton />}
      </Scroll>
    </Screen>
  );
}
