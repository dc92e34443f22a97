import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { FORMAT } from '../../../domain/format';

export type Storage = Pick<
  AsyncStorageStatic,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiRemove'
>;

/** Every key names its format, so that a later one can find what it has to migrate. */
export const KEY_PREFIX = `chorelark/v${FORMAT}`;

/** JSON that keeps dates apart from text that merely looks like one. */
export function encode(value: unknown): string {
  return JSON.stringify(value, function (this: Record<string, unknown>, key, plain: unknown) {
    return this[key] instanceof Date ? { $date: plain } : plain;
  });
}

export function decode<Value>(text: string): Value {
  return JSON.parse(text, (_key, value: { $date?: string } | null) =>
    value?.$date ? new Date(value.$date) : value,
  ) as Value;
}
