import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Logo } from '../../components/Logo';
import { Pending } from '../../components/Pending';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import type { Live } from '../../context/useLive';
import { SignOutButton } from '../accounts/SignOutButton';

/** Shown until the phone has a household's basics, from its cache or from the server. */
export function OpeningScreen({ live }: { live: Live<unknown> }): ReactNode {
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
