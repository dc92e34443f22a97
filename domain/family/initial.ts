import { firstCharacterOf } from '../typedText';

export function initialOf(name: string): string {
  return firstCharacterOf(name.trim()).toUpperCase();
}
