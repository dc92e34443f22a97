import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** An id that stays the same while the screen is open, so that saving twice creates one thing. */
export function useNewId(): string {
  const [id] = useState(randomUUID);
  return id;
}
