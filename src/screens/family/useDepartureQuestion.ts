import { isParent, type Member } from '../../../domain/family/member';
import { confirm, type afterConfirming } from '../../components/confirm';
import { useFamily } from '../../context/FamilyContext';
import { useCommand } from '../../hooks/sync/useCommand';
import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';

/**
 * Gives press handlers that ask before this member leaves, is removed or is made a child. For a
 * parent, the question says what goes with them.
 */
export function useDepartureQuestion(member: Member): typeof afterConfirming {
  const { nameOf } = useFamily();
  const previewDeparture = useCommand('previewDeparture');

  async function consequences(): Promise<string[]> {
    if (!isParent(member)) return [];
    const preview = await previewDeparture({ memberId: member.id });
    const affected = [
      ['phones', preview.childIdsWithPhones.map(nameOf)],
      ['boards', preview.idsOnBoards.map(nameOf)],
      ['links', preview.linkedFamilyNames],
      ['feeds', preview.childIdsWithFeeds.map(nameOf)],
      ['invited', preview.invitedIds.map(nameOf)],
    ] as const;
    return affected
      .filter(([, names]) => names.length > 0)
      .map(([kind, names]) =>
        t(`family.goesWithParent.${kind}`, {
          parent: member.displayName,
          names: formatList(names),
        }),
      );
  }

  return (question, work) => async () => {
    const message = [question.message, ...(await consequences())].join('\n\n');
    if (await confirm({ ...question, message })) await work();
  };
}
