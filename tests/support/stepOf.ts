import fc from 'fast-check';

/** One kind of step in a property test's story, weighted for `fc.oneof`. */
export function stepOf<const Kind extends string, Fields>(
  weight: number,
  kind: Kind,
  fields: { [Field in keyof Fields]: fc.Arbitrary<Fields[Field]> },
) {
  return {
    kind,
    weight,
    arbitrary: fc.record<Fields>(fields).map((values) => ({ kind, ...values })),
  };
}
