import type { Time } from '../../../domain/time/zones';
import { CHILD_PIN } from '../../stage/person';
import { PASSWORD } from '../../stage/stage';

/** A control to press, by the start of its label, or a field to fill. */
export type Step = string | [label: string, text: string];

export interface Tour {
  /** Taken once, from the Welcome screen. */
  entry: Step[];
  viewport?: { width: number; height: number };
  /** What the clock says today, where that matters. */
  time?: Time;
  /** For a clock that is wrong. */
  daysAhead?: number;
  /** Each picture's name, and the steps to it from the first screen. */
  stops: Record<string, Step[]>;
}

export const tourEmails = {
  newcomer: 'new@example.com',
  unconfirmed: 'unconfirmed@example.com',
  empty: 'empty@example.com',
  crowded: 'crowded@example.com',
  board: 'board@example.com',
  large: 'large@example.com',
  unknownZone: 'zone@example.com',
  leftBehind: 'left@example.com',
};

export const signIn = (email: string): Step[] => [
  ['E-mail', email],
  ['Password', PASSWORD],
  'Sign in',
];

export const handTo = (name: string): Step[] => [
  'Hand the phone over',
  name,
  ['PIN for', CHILD_PIN],
  'Let’s go',
];

export const settings = ['Family', 'Settings'];

export const tabs = {
  today: [],
  wallet: ['Wallet'],
  lists: ['Lists'],
  chats: ['Chats'],
  family: ['Family'],
};
