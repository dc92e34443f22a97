/** Household A made the code and its owner accepts. Household B entered the code. */
export interface FamilyLink {
  id: string;
  householdAId: string;
  householdBId: string;
  /** Copies, as neither family can read the other's household. */
  householdAName: string;
  householdBName: string;
  /** By household, for the prices of shared wishes. */
  currencies?: Record<string, string>;
  status: 'pending' | 'active';
  /** By household: who agreed to it on that side. It ends when one of them stops being a parent there. */
  madeBy: Record<string, string[]>;
  createdAt: Date;
}

export function joins(link: FamilyLink, householdId: string): boolean {
  return link.householdAId === householdId || link.householdBId === householdId;
}

export function otherFamily(link: FamilyLink, householdId: string): { id: string; name: string } {
  return link.householdAId === householdId
    ? { id: link.householdBId, name: link.householdBName }
    : { id: link.householdAId, name: link.householdAName };
}

export function awaitsAnswerFrom(link: FamilyLink, householdId: string): boolean {
  return link.status === 'pending' && link.householdAId === householdId;
}
