import type { ReactNode } from 'react';
import { accountCalls } from '../../../domain/accounts/calls';
import { sortBy } from '../../../domain/collections';
import type { Device } from '../../../domain/devices/device';
import { isParent } from '../../../domain/family/member';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { memberOptions, MultipleChoice } from '../../components/form/Choice';
import { SubmitButton } from '../../components/form/SubmitButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Scroll } from '../../components/Scroll';
import { SectionLabel } from '../../components/SectionLabel';
import { Hint } from '../../components/Text';
import { useFamily } from '../../context/FamilyContext';
import { useOpenBoard } from '../../hooks/board/useBoardSwitch';
import { useBoards } from '../../hooks/family/useDevices';
import { useCheckedForm } from '../../hooks/forms/useCheckedForm';
import { formatList } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';
import { DeviceRow } from './DeviceRow';

function BoardRow({ device }: { device: Device }): ReactNode {
  const { nameOf } = useFamily();
  return (
    <DeviceRow
      device={device}
      icon="tablet"
      title={t('board.named', { names: formatList(device.board?.memberIds.map(nameOf) ?? []) })}
      signOutQuestion={{ title: t('board.signOutTitle'), message: t('board.signOutText') }}
    />
  );
}

/** Sets up a board, here or on another device, and lists those in use. */
export function BoardsScreen({ navigation }: ScreenProps<'Boards'>): ReactNode {
  const { me, members, household } = useFamily();
  const { data: boards = [] } = useBoards();
  const childIds = members.filter((member) => !isParent(member)).map(({ id }) => id);
  const form = useCheckedForm({
    schema: accountCalls.openBoard,
    initial: { householdId: household.id, memberIds: childIds },
    showsFailure: true,
    onSubmit: useOpenBoard(),
  });
  const { memberIds } = form.values;

  return (
    <Screen title={t('board.title')}>
      <Scroll>
        <Card>
          <Hint>{t('board.explanation')}</Hint>
          <MultipleChoice
            {...form.bind('memberIds')}
            label={t('board.who')}
            options={memberOptions(members)}
          />
          {!me.hasPin && (
            <Notice icon="pin" text={t('board.noPin')}>
              <Button
                look="secondary"
                label={t('family.setPin')}
                onPress={() => navigation.navigate('SetPin', { memberId: me.id })}
              />
            </Notice>
          )}
          <SubmitButton form={form} label={t('board.useThis')} />
          {memberIds.length > 0 && (
            <Button
              look="secondary"
              label={t('board.pairAnother')}
              onPress={() => navigation.navigate('BoardCode', { memberIds })}
            />
          )}
        </Card>
        {boards.length > 0 && <SectionLabel text={t('board.listed')} />}
        {sortBy(boards, ({ setUpAt }) => setUpAt).map((device) => (
          <BoardRow key={device.id} device={device} />
        ))}
      </Scroll>
    </Screen>
  );
}
