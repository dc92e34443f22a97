import { isParent, type Member } from '../../../domain/family/member';

/** The filters that narrow a child's query to their own documents. */
export function ownUnlessParent<Field extends string>(
  viewer: Member,
  field: Field,
): [Field, '==', string][] {
  return isParent(viewer) ? [] : [[field, '==', viewer.id]];
}
