import type { ReactNode } from 'react';
import { isOwner } from '../../../domain/family/member';
import { awaitsAnswerFrom, otherFamily, type FamilyLink } from '../../../domain/links/link';
import { Button } from '../../components/Button';
import { afterConfirming } from '../../components/confirm';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { Pending } from '../../components/Pending';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollList } from '../../components/Scroll';
import { useFamily } from '../../context/FamilyContext';
import { useLinks } from '../../hooks/family/useLinks';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

function LinkRow({ link }: { link: FamilyLink }): ReactNode {
  const { me, household, nameOf } = useFamily();
  const acceptLink = useCommand('acceptLink');
  const unlink = useCommand('unlink');
  const { name } = otherFamily(link, household.id);
  const remove = (): Promise<void> => unlink({ linkId: link.id });

  if (link.status === 'active') {
    const question = {
      title: t('links.unlinkTitle', { name }),
      message: t('links.unlinkText'),
      action: t('links.unlink'),
    };
    return (
      <Row icon="diversity-3" title={name} detail={t('links.linked')}>
        <Button
          look="danger"
          label={t('links.unlink')}
          onPress={afterConfirming(question, remove)}
        />
      </Row>
    );
  }
  if (!awaitsAnswerFrom(link, household.id)) {
    return (
      <Row icon="hourglass-top" title={name} detail={t('links.waitingForThem')}>
        <Button look="secondary" label={t('links.withdraw')} onPress={remove} />
      </Row>
    );
  }
  const mayAccept = isOwner(me);
  return (
    <Row
      icon="mark-email-unread"
      title={name}
      detail={
        mayAccept
          ? t('links.wantsToLink')
          : t('links.waitingForOwner', { name: nameOf(household.ownerId) })
      }
    >
      {mayAccept && (
        <Button label={t('links.accept')} onPress={() => acceptLink({ linkId: link.id })} />
      )}
      <Button look="secondary" label={t('common.decline')} onPress={remove} />
    </Row>
  );
}

export function LinksScreen({ navigation }: ScreenProps<'Links'>): ReactNode {
  const links = useLinks();
  return (
    <Screen title={t('links.title')}>
      <ScrollList
        items={links.data}
        renderItem={(link) => <LinkRow link={link} />}
        empty={
          links.data ? (
            <EmptyState
              icon="diversity-3"
              title={t('links.noneTitle')}
              text={t('links.noneText')}
            />
          ) : (
            <Pending live={links} />
          )
        }
        footer={
          <>
            <Button label={t('links.makeCode')} onPress={() => navigation.navigate('LinkCode')} />
            <Button
              look="secondary"
              label={t('links.enterCode')}
              onPress={() => navigation.navigate('EnterLinkCode')}
            />
            <Notice icon="shield" text={t('links.privacy')} />
          </>
        }
      />
    </Screen>
  );
}
