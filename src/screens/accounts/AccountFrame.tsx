import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';

export function AccountFrame({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Screen title={title}>
      <Scroll>
        <Logo />
        <Card>{children}</Card>
      </Scroll>
    </Screen>
  );
}
