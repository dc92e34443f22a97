import { isParent } from '../../../domain/family/member';
import { joins, otherFamily, type FamilyLink } from '../../../domain/links/link';
import type { PillProps } from '../../components/Pill';
import { useFamily } from '../../context/FamilyContext';
import { useLiveUnion, type LiveUnion } from '../../context/useLive';
import type { Source } from '../../data/live/source';
import { linkSources } from '../../data/resources/family';
import { t } from '../../i18n/translate';

/** Never loads for a child, who cannot read links. */
export function useLinks(): LiveUnion<FamilyLink> {
  const { me, household } = useFamily();
  return useLiveUnion(isParent(me) ? linkSources(household.id) : []);
}

export function useActiveLinks(): FamilyLink[] {
  return (useLinks().data ?? []).filter(({ status }) => status === 'active');
}

/** A household's own documents together with those that linked families share. */
export function useAcrossLinks<Document>(
  sourcesFor: (links: FamilyLink[]) => Source<Document[]>[],
): LiveUnion<Document> {
  const areLinksKnown = useLinks().isComplete;
  const union = useLiveUnion(sourcesFor(useActiveLinks()));
  return { ...union, isComplete: areLinksKnown && union.isComplete };
}

/** Gives a function that makes the mark on a list or chat, if it is shared. */
export function useSharedPills(): (linkId: string | null) => PillProps[] {
  const { household } = useFamily();
  const links = useActiveLinks();
  return (linkId) => {
    if (linkId === null) return [];
    const link = links.find(({ id }) => id === linkId);
    const text = link ? t('links.sharedWith', otherFamily(link, household.id)) : t('links.shared');
    return [{ tone: 'success', icon: 'link', text }];
  };
}

/** The currency of the viewer's household, or of a linked one. */
export function useCurrencyOf(householdId: string): string | undefined {
  const { household } = useFamily();
  const link = useActiveLinks().find((one) => joins(one, householdId));
  return householdId === household.id ? household.currency : link?.currencies?.[householdId];
}
