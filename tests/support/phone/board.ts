import { Dimensions } from 'react-native';
import { HOME_ZONE } from '../../../dev/stage/person';
import { instantOf } from '../../../domain/time/zones';
import { Phone } from './phone';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** For every device of the tests in this block. */
export function withScreenSize(size: { width: number; height: number }) {
  const usual = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...usual, ...size } }));
  afterAll(() => Dimensions.set({ window: usual }));
}

/** Turns a parent's device into a board with all of the children on it. */
export async function turnIntoBoard(device: Phone) {
  await device.press('Family', 'Family board', 'Use as family board');
  await device.control('Leave the board');
  await device.loaded();
  return device;
}

/** Sets a device's clock to a time of the household's day. */
export function setClock(device: Phone, day: string, time: string) {
  device.wakeAt(instantOf(day, time, HOME_ZONE).toISOString());
}
