import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { stepsSchema, type Step } from '../../../domain/chores/steps';
import { latestById, without } from '../../../domain/collections';
import { checkInput } from '../../../domain/input';
import { limits } from '../../../domain/limits';
import { Button } from '../../components/Button';
import { Field } from '../../components/form/Field';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { problemText } from '../../i18n/problemText';
import { t } from '../../i18n/translate';
import { StepEditor } from './StepEditor';

function isBlank({ title, picture }: Step): boolean {
  return title.trim() === '' && picture === null;
}

function problemOf(step: Step): string | undefined {
  const checked = checkInput(stepsSchema, [step]);
  return 'refusals' in checked && !isBlank(step) ? problemText(checked.refusals[0]) : undefined;
}

/** A row that is left blank shows here, and never reaches the form. */
export function StepsField({ value, onChange, error }: Binding<Step[]>): ReactNode {
  const [rows, setRows] = useState(value);
  const [openId, setOpenId] = useState<string | null>(null);
  const isFull = rows.length >= limits.stepsPerChore;

  function change(changed: Step[]): void {
    setRows(changed);
    onChange(changed.filter((step) => !isBlank(step)));
  }

  function add(): void {
    const id = randomUUID();
    change([...rows, { id, title: '', picture: null }]);
    setOpenId(id);
  }

  function move(step: Step, to: number): void {
    const others = without(rows, step);
    change([...others.slice(0, to), step, ...others.slice(to)]);
  }

  const addButton = (
    <Button look="secondary" icon="playlist-add" label={t('chores.addStep')} onPress={add} />
  );
  if (rows.length === 0) return addButton;

  return (
    <Field label={t('chores.steps', { limit: limits.stepsPerChore })} hint={t('chores.stepsHint')}>
      {rows.map((step, index) => (
        <StepEditor
          key={step.id}
          step={step}
          number={index + 1}
          isLast={step === rows.at(-1)}
          error={error && problemOf(step)}
          isOpen={step.id === openId}
          onToggle={() => setOpenId(step.id === openId ? null : step.id)}
          onChange={(edited) => change(latestById(rows, [edited]))}
          onMove={(places) => move(step, index + places)}
          onRemove={() => change(without(rows, step))}
          onNext={step === rows.at(-1) && !isBlank(step) && !isFull ? add : () => setOpenId(null)}
        />
      ))}
      {!isFull && addButton}
    </Field>
  );
}
