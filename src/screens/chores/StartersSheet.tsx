import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { routineNames } from '../../../domain/chores/starterRoutines';
import { starterNames, starters, type AgeGroup } from '../../../domain/chores/starters';
import { toggled, union } from '../../../domain/collections';
import { isParent } from '../../../domain/family/member';
import { because } from '../../../domain/input';
import { ErrorText, Field } from '../../components/form/Field';
import { Pending } from '../../components/Pending';
import { SectionLabel } from '../../components/SectionLabel';
import { Sheet } from '../../components/Sheet';
import { Hint } from '../../components/Text';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useActiveChores } from '../../hooks/chores/useChores';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { StarterChild } from './StarterChild';
import { sharesOf, valuesOfShare, type OfferName, type Share } from './starterShares';
import { StarterToggle } from './StarterToggle';

const USUAL_AGE = '6to8';

const schema = v.object({
  childIds: v.pipe(v.array(v.string()), v.nonEmpty(because('pickSomeone'))),
  picked: v.pipe(
    v.array(v.picklist([...routineNames, ...starterNames])),
    v.nonEmpty(because('pickAChore')),
  ),
});

export function StartersSheet({ route: { params } }: ScreenProps<'Starters'>): ReactNode {
  const family = useFamily();
  const now = useNow();
  const batchId = useNewId();
  const addChores = useCommand('addChores');
  const saveChore = useCommand('saveChore');
  const chores = useActiveChores();
  const children = family.members.filter((member) => !isParent(member));
  const [ages, setAges] = useState<Record<string, AgeGroup>>({});

  const form = useCheckedForm({
    schema,
    initial: {
      childIds: params ? [params.memberId] : children.map(({ id }) => id),
      picked: [] as OfferName[],
    },
    onSubmit: ({ picked }) => save(picked),
  });
  const childIds = form.bind('childIds');
  const picked = form.bind('picked');
  const ageOf = (id: string): AgeGroup => ages[id] ?? USUAL_AGE;
  const chosen = childIds.value.map((id) => ({ id, age: ageOf(id) }));
  const sharesFor = (name: OfferName): Share[] =>
    sharesOf(name, chosen, chores.data ?? [], family.me);

  async function save(names: OfferName[]): Promise<void> {
    const shares = names
      .flatMap((name) => sharesFor(name).map((share) => ({ ...share, name })))
      .filter((share) => share.childIds.length > 0);
    const added = shares
      .filter(({ joins }) => !joins)
      .map((share) =>
        valuesOfShare(`${batchId}-${share.name}-${share.starter.age}`, share, family, now),
      );

    // New chores go first, so that nothing is saved if the free plan has no room for them.
    if (added.length > 0) await addChores({ chores: added });
    for (const share of shares) {
      if (share.joins)
        await saveChore({
          choreId: share.joins.id,
          assigneeIds: { added: share.childIds },
          mustExist: true,
        });
    }
  }

  function pickAge(id: string, age: AgeGroup): void {
    setAges({ ...ages, [id]: age });
    childIds.onChange(union(childIds.value, [id]));
  }

  function renderOffer(name: OfferName): ReactNode {
    return (
      <StarterToggle
        key={name}
        shares={sharesFor(name)}
        showsNames={chosen.length > 1}
        isPicked={picked.value.includes(name)}
        onToggle={() => picked.onChange(toggled(picked.value, name))}
      />
    );
  }

  const choreNames = starterNames.filter(
    (name) => picked.value.includes(name) || chosen.some(({ age }) => age === starters[name].age),
  );
  const [onlyId] = chosen.length === 1 ? childIds.value : [];

  return (
    <Sheet
      title={
        onlyId
          ? t('chores.startersFor', { name: family.nameOf(onlyId) })
          : t('chores.startersTitle')
      }
      form={form}
    >
      <Field label={t('chores.whoAndAge')} error={childIds.error}>
        {children.map((child) => (
          <StarterChild
            key={child.id}
            child={child}
            isChosen={childIds.value.includes(child.id)}
            age={ageOf(child.id)}
            onToggle={() => childIds.onChange(toggled(childIds.value, child.id))}
            onPickAge={(age) => pickAge(child.id, age)}
          />
        ))}
      </Field>
      <ErrorText text={picked.error} />
      {!chores.data && <Pending live={chores} />}
      {chores.data && chosen.length > 0 && (
        <>
          <SectionLabel text={t('chores.routinesHeading')} />
          {routineNames.map(renderOffer)}
          <SectionLabel text={t('chores.singleChores')} />
          {choreNames.map(renderOffer)}
          <Hint>{t('chores.pickedCount', { count: picked.value.length })}</Hint>
        </>
      )}
    </Sheet>
  );
}
