type Forms = Record<string, string>;

/** Each key of a catalogue with its text, or with its forms by count. */
export function textsOf(table: object, prefix = ''): Map<string, Forms> {
  return new Map(
    Object.entries(table).flatMap(([name, entry]): [string, Forms][] => {
      if (typeof entry === 'string') return [[prefix + name, { other: entry }]];
      return 'other' in entry ? [[prefix + name, entry]] : [...textsOf(entry, `${prefix}${name}.`)];
    }),
  );
}
