import type { ReactNode } from 'react';
import { Gradient } from './Card';
import { Lark } from './Lark';

export function Logo(): ReactNode {
  return (
    <Gradient aria-hidden className="self-center rounded-row p-2.5">
      <Lark size={60} />
    </Gradient>
  );
}
