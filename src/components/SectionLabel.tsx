import type { ReactNode } from 'react';
import { Text } from './Text';

export function SectionLabel({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" variant="section" color="soft" className="px-1 pt-2">
      {text}
    </Text>
  );
}
