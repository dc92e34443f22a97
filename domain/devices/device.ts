/** A sign-in that is no account's own. Deleting this record ends it. */
export interface Device {
  id: string;
  householdId: string;
  /** A child's own phone, or a parent's in a child's hands. */
  kind: 'paired' | 'handedOver';
  setUpBy: string;
  setUpAt: Date;
  /** The app's installation, if it said. */
  endpointId: string | null;
  /** The child profiles for whom it may act. */
  memberIds: string[];
}
