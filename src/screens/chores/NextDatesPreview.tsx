import isEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Chore } from '../../../domain/chores/chore';
import { editedChore } from '../../../domain/chores/editedChore';
import { isUndone } from '../../../domain/chores/occurrence';
import { schemaOf } from '../../../domain/commands';
import { checkInput } from '../../../domain/input';
import { Text } from '../../components/Text';
import { useNow } from '../../context/ClockContext';
import { useFamily } from '../../context/FamilyContext';
import { useChore } from '../../hooks/chores/useChores';
import { useNextDates } from '../../hooks/chores/useNextDates';
import { formatList, formatRelativeDay } from '../../i18n/format';
import type { ChoreValues } from './choreValues';
import { nextDatesTitle } from './scheduleText';

function Dates({ chore, stored }: { chore: Chore; stored: Chore | null }): ReactNode {
  const { today, nameOf } = useFamily();
  const { dates } = useNextDates(chore, stored);
  const lines = dates.flatMap(({ day, occurrences }) => {
    const names = occurrences.filter(isUndone).map(({ assigneeId }) => nameOf(assigneeId));
    return names.length === 0 ? [] : `${formatRelativeDay(day, today)} · ${formatList(names)}`;
  });
  if (lines.length === 0) return null;

  return (
    <View accessible className="gap-1 rounded-field bg-tint px-4 py-3">
      <Text variant="section" color="soft">
        {nextDatesTitle(chore)}
      </Text>
      {lines.map((line) => (
        <Text key={line} variant="label">
          {line}
        </Text>
      ))}
    </View>
  );
}

const Preview = memo(function Preview({ values, isNew }: Props): ReactNode {
  const { me, household } = useFamily();
  const now = useNow();
  const stored = useChore(isNew ? null : values.choreId).data ?? null;
  const checked = checkInput(schemaOf('saveChore'), values);
  if (!('output' in checked) || (!isNew && !stored)) return null;
  return (
    <Dates
      chore={editedChore(stored, checked.output, { household, editor: me, now })}
      stored={stored}
    />
  );
}, isEqual);

interface Props {
  values: ChoreValues;
  isNew: boolean;
}

/** The next dates that saving the form would give. */
export function NextDatesPreview({ values, isNew }: Props): ReactNode {
  // What is typed has no bearing on the dates, so it neither hides them nor has them planned again.
  return (
    <Preview
      values={{ ...values, title: '…', notes: '', steps: [], rewardAmount: '' }}
      isNew={isNew}
    />
  );
}
