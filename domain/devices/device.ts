/** A sign-in that is no account's own. Deleting this record ends it. */
export interface Device {
  id: string;
  householdId: string;
  /** Set up with a code, or a parent's own, which their PIN takes back. */
  kind: 'paired' | 'handedOver';
  setUpBy: string;
  setUpAt: Date;
  /** The app's installation, if it said. */
  endpointId: string | null;
  /** The child profiles as whom it may sign in. None for a board. */
  memberIds: string[];
  /** Null for a phone. */
  board: { memberIds: string[] } | null;
}
