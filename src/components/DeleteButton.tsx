import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { t } from '../i18n/translate';
import { Button } from './Button';
import { afterConfirming } from './confirm';

interface Props {
  label: string;
  question: string;
  consequence: string;
  onDelete(): Promise<unknown>;
}

/** Deletes what a screen is about, after a question, and closes that screen. */
export function DeleteButton({ label, question, consequence, onDelete }: Props): ReactNode {
  const navigation = useNavigation();
  const remove = afterConfirming(
    { title: question, message: consequence, action: t('common.delete') },
    async () => {
      await onDelete();
      if (navigation.isFocused()) navigation.goBack();
    },
  );
  return <Button look="danger" icon="delete-outline" label={label} onPress={remove} />;
}
