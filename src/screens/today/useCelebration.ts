import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';
import type { Occurrence } from '../../../domain/chores/occurrence';
import { useFamily } from '../../context/FamilyContext';
import { useCheerFor } from '../../hooks/chores/useCheerFor';
import type { OnTicked } from '../chores/ChoreRow';
import { rewardText } from '../chores/choreWording';
import type { Flight } from './FlyingReward';

export function useCelebration(todays: readonly Occurrence[]): [Flight | null, OnTicked] {
  const cheerFor = useCheerFor(todays);
  const family = useFamily();
  const [flight, setFlight] = useState<Flight | null>(null);

  const celebrate = useCallback<OnTicked>(
    (occurrence, isPaid, { pageX, pageY }) => {
      if (occurrence.assigneeId !== family.me.id) return;
      cheerFor(occurrence);
      // Work that waits for approval has not been paid, so a star flies in the reward's place.
      const text = (isPaid && rewardText(occurrence, family)) || '⭐';
      setFlight({ id: randomUUID(), text, x: pageX, y: pageY });
    },
    [family, cheerFor],
  );
  return [flight, celebrate];
}
