import type { ReactNode } from 'react';
import { otherFamily } from '../../../domain/links/link';
import { Choice } from '../../components/form/Choice';
import { useFamily } from '../../context/FamilyContext';
import { useActiveLinks } from '../../hooks/family/useLinks';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';

/** Picks the linked family to share with. Shows nothing while there is none. */
export function LinkField({
  hint,
  ...binding
}: Binding<string | null> & { hint: string }): ReactNode {
  const { household } = useFamily();
  const links = useActiveLinks().map((link) => ({
    value: link.id,
    label: otherFamily(link, household.id).name,
  }));
  if (links.length === 0) return null;
  return (
    <Choice
      {...binding}
      label={t('links.shareWith')}
      hint={binding.value === null ? undefined : hint}
      options={[{ value: null, label: t('links.onlyUs') }, ...links]}
    />
  );
}
