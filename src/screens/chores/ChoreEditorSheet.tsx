import { useState, type ReactNode } from 'react';
import { sharings } from '../../../domain/chores/chore';
import { union } from '../../../domain/collections';
import type { CommandInput } from '../../../domain/commands';
import { isParent } from '../../../domain/family/member';
import { repeats, simpleRepeats } from '../../../domain/schedule/schedule';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { AmountField } from '../../components/form/AmountField';
import { Choice, memberOptions, MultipleChoice, optionsOf } from '../../components/form/Choice';
import { DayField, TimeField } from '../../components/form/DateFields';
import { PictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { Toggle } from '../../components/form/Toggle';
import { Sheet } from '../../components/Sheet';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import type { Form } from '../../hooks/forms/useCheckedForm';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { useNewId } from '../../hooks/forms/useNewId';
import { useCommand } from '../../hooks/sync/useCommand';
import { t } from '../../i18n/translate';
import type { Routes, ScreenProps } from '../routes';
import { chorePictures } from './chorePictures';
import {
  usuallyNeedsApproval,
  valuesOfCopy,
  valuesOfDraft,
  valuesOfNewChore,
  type ChoreValues,
} from './choreValues';
import { reminderText } from './choreWording';
import { KindSwitch } from './KindSwitch';
import { NextDatesPreview } from './NextDatesPreview';
import { RepeatFields, type RepeatChoice } from './RepeatFields';
import { StepsField } from './StepsField';

const REMINDER_MINUTES = [0, 10, 30, 60, 120, 24 * 60];

function SharingField({ form }: { form: Form<ChoreValues> }): ReactNode {
  const { nameOf } = useFamily();
  const { assigneeIds, sharing } = form.values;
  return (
    <Choice
      {...form.bind('sharing')}
      label={t('chores.sharing')}
      hint={t(`chores.sharingHints.${sharing}`, { order: assigneeIds.map(nameOf).join(', ') })}
      options={optionsOf(sharings, (one) => t(`chores.sharings.${one}`))}
    />
  );
}

function DeleteChoreButton({ choreId, title, repeat }: CommandInput<'saveChore'>): ReactNode {
  const deleteChore = useCommand('deleteChore');

  return (
    <DeleteButton
      label={repeat === 'none' ? t('chores.deleteChore') : t('chores.deleteSeries')}
      question={t('common.deleteNamed', { name: title })}
      consequence={t('chores.deleteSeriesText')}
      onDelete={() => deleteChore({ choreId })}
      closesItsPage
    />
  );
}

function useInitialValues(params: Routes['ChoreEditor']): ChoreValues {
  const family = useFamily();
  const now = useNow();
  const newId = useNewId();
  if ('draft' in params) return valuesOfDraft(params.draft);
  return 'copyOf' in params
    ? valuesOfCopy(newId, params.copyOf, family)
    : { ...valuesOfNewChore(newId, params.day, family, now), title: params.title ?? '' };
}

export function ChoreEditorSheet({ route: { params } }: ScreenProps<'ChoreEditor'>): ReactNode {
  const family = useFamily();
  const isNew = !('draft' in params);
  const initial = useInitialValues(params);
  const form = useEditForm('saveChore', isNew ? null : params.draft, initial);
  const [showsMore, setShowsMore] = useState(!('day' in params));
  const [approvalFollowsWho, setApprovalFollowsWho] = useState('day' in params);
  const { bind, values } = form;
  const approval = bind('requiresApproval');
  const alwaysNeedsApproval = isNew ? !isParent(family.me) : params.alwaysNeedsApproval;

  function pickAssignees(assigneeIds: string[]): void {
    bind('assigneeIds').onChange(assigneeIds);
    if (approvalFollowsWho) approval.onChange(usuallyNeedsApproval(assigneeIds, family));
  }

  function chooseApproval(isNeeded: boolean): void {
    setApprovalFollowsWho(false);
    approval.onChange(isNeeded);
  }

  function followRepeat(repeat: RepeatChoice): void {
    if (repeat === 'afterDone' && values.assigneeIds.length > 1) bind('sharing').onChange('turns');
  }

  const reminderMinutes = union(REMINDER_MINUTES, initial.reminderOffsetsMin);

  return (
    <Sheet title={isNew ? t('chores.new') : t('chores.edit')} form={form}>
      {'day' in params && values.steps.length === 0 && values.notes === '' && (
        <KindSwitch kind="chore" title={values.title} />
      )}
      <TextField
        {...bind('title')}
        autoFocus={isNew}
        label={t('chores.title')}
        placeholder={t('chores.titleExample')}
      />
      <MultipleChoice
        {...bind('assigneeIds')}
        onChange={pickAssignees}
        label={t('chores.who')}
        options={memberOptions(family.members)}
      />
      {showsMore && values.assigneeIds.length > 1 && <SharingField form={form} />}
      <StepsField {...bind('steps')} />
      <AmountField
        label={t('chores.reward')}
        placeholder="0"
        amount={bind('rewardAmount')}
        unit={bind('rewardUnit')}
      />
      <DayField
        {...bind('dueDate')}
        label={values.repeat === 'none' ? t('chores.dueDay') : t('chores.firstDay')}
      />
      <TimeField {...bind('dueTime')} label={t('chores.dueTime')} />
      <RepeatFields
        form={form}
        offered={showsMore ? repeats : simpleRepeats}
        offersAnEnd={showsMore}
        onPick={followRepeat}
      />
      {values.repeat !== 'none' && <NextDatesPreview values={values} isNew={isNew} />}
      <Toggle
        onChange={chooseApproval}
        value={alwaysNeedsApproval || values.requiresApproval}
        isDisabled={alwaysNeedsApproval}
        label={t('chores.needsApproval')}
        hint={t('chores.approvalHint')}
      />
      {showsMore ? (
        <>
          <Toggle
            {...bind('isOptional')}
            label={t('today.earnExtra')}
            hint={t('chores.optionalHint')}
          />
          <MultipleChoice
            {...bind('reminderOffsetsMin')}
            label={t('chores.reminders')}
            options={optionsOf(reminderMinutes, reminderText)}
          />
          <PictureField
            {...bind('picture')}
            offered={chorePictures}
            hint={t('chores.pictureHint')}
          />
          <TextField {...bind('notes')} kind="paragraph" label={t('chores.notes')} />
        </>
      ) : (
        <Button
          look="secondary"
          icon="tune"
          label={t('chores.more')}
          onPress={() => setShowsMore(true)}
        />
      )}
      {!isNew && <DeleteChoreButton {...params.draft} />}
    </Sheet>
  );
}
