import fc from 'fast-check';
import { range } from '../../domain/collections';
import { inListOrder, isPosition, positionAt, positionBetween } from '../../domain/lists/position';
import { seeded } from './arbitraries';

function listOf(ids: string[]) {
  let position: string | null = null;
  return ids.map((id) => ({ id, position: (position = positionBetween(position, null, id)) }));
}

function moved(items: ReturnType<typeof listOf>, id: string, index: number) {
  const position = positionAt(items, id, index);
  expect(isPosition(position)).toBe(true);
  return inListOrder(items.map((item) => (item.id === id ? { id, position } : item)));
}

test('the order holds through 200 moves into the same gap', () => {
  const ids = range(202).map(String);
  let items = listOf(ids);
  for (const id of ids.slice(2)) items = moved(items, id, 1);
  expect(items.map(({ id }) => id)).toEqual(['0', ...ids.slice(2).reverse(), '1']);
});

test('two phones that fill the same gap get different positions', () => {
  expect(positionBetween('a0', 'a1', 'from-one')).not.toBe(positionBetween('a0', 'a1', 'from-two'));
});

test('any run of moves gives the order that moving in an array does', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(5), fc.nat(5)), { maxLength: 60, size: 'max' }),
      (moves) => {
        const ids = ['a', 'b', 'c', 'd', 'e', 'f'];
        let items = listOf(ids);
        for (const [from, to] of moves) {
          items = moved(items, ids[from], to);
          ids.splice(to, 0, ...ids.splice(from, 1));
        }
        expect(items.map(({ id }) => id)).toEqual(ids);
      },
    ),
    seeded,
  );
});
