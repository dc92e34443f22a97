import { Alert } from 'react-native';
import { t } from '../i18n/translate';

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that says yes. */
  action: string;
  /** Keeps that button from being red. */
  isHarmless?: boolean;
}

export function confirm({ title, message, action, isHarmless }: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: t('common.cancel'), style: 'cancel', onPress: () => resolve(false) },
        {
          text: action,
          style: isHarmless ? 'default' : 'destructive',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}

export function deleteQuestion(name: string, message: string): Question {
  return { title: t('common.deleteNamed', { name }), message, action: t('common.delete') };
}

/** A press handler that asks first. */
export function afterConfirming(question: Question, work: () => unknown): () => Promise<void> {
  return async () => {
    if (await confirm(question)) await work();
  };
}
