/** The version of what is stored, in Firestore and on the phone. */
export const FORMAT = 2;

export function isUpgraded({ format }: { format?: number }): boolean {
  return format === FORMAT;
}
