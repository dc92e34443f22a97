import type { ReactNode } from 'react';
import type { TypedInput } from '../../../domain/commands';
import { dishNamed } from '../../../domain/dinners/dinner';
import { folded } from '../../../domain/typedText';
import { DeleteButton } from '../../components/DeleteButton';
import { Choice, optionsOf } from '../../components/form/Choice';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useCommandForm } from '../../hooks/forms/useCommandForm';
import { useDishes } from '../../hooks/plans/usePlans';
import { useCommand } from '../../hooks/sync/useCommand';
import { formatDay } from '../../i18n/format';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

const SUGGESTED = 6;

export function DinnerSheet({
  route: {
    params: { day, title: planned },
  },
}: ScreenProps<'Dinner'>): ReactNode {
  const dishes = useDishes();
  const deleteDinner = useCommand('deleteDinner');
  const form = useCommandForm<'saveDinner', TypedInput<'saveDinner'>>('saveDinner', {
    day,
    title: planned ?? '',
    ingredients: undefined,
  });
  const title = form.bind('title');
  const ingredients = form.bind('ingredients');
  const suggestions = dishes
    .map((dish) => dish.title)
    .filter((earlier) => earlier !== title.value && folded(earlier).includes(folded(title.value)))
    .slice(0, SUGGESTED);

  return (
    <Sheet title={t('week.dinnerOn', { day: formatDay(day, 'weekday') })} form={form}>
      <TextField
        {...title}
        label={t('week.dinner')}
        placeholder={t('week.dinnerExample')}
        onSubmit={form.submit}
      />
      {suggestions.length > 0 && (
        <Choice
          value={title.value}
          onChange={title.onChange}
          label={t('week.earlierDinners')}
          options={optionsOf(suggestions, String)}
        />
      )}
      {/* Until they are edited, they are those that the dish has, and are not sent. */}
      <TextField
        {...ingredients}
        value={ingredients.value ?? dishNamed(dishes, title.value)?.ingredients ?? ''}
        kind="paragraph"
        label={t('week.ingredients')}
        hint={t('week.ingredientsHint')}
      />
      {planned && (
        <DeleteButton
          label={t('week.deleteDinner')}
          question={t('common.deleteNamed', { name: planned })}
          consequence={t('week.deleteDinnerText')}
          onDelete={() => deleteDinner({ day })}
        />
      )}
    </Sheet>
  );
}
