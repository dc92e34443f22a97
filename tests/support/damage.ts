import { range } from '../../domain/collections';

export function withoutCharacterAt(text: string, index: number) {
  return text.slice(0, index) + text.slice(index + 1);
}

export function withEachCharacterCut(text: string) {
  return range(text.length).map((index) => withoutCharacterAt(text, index));
}
