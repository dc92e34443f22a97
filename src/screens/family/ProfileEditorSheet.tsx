import type { ReactNode } from 'react';
import { avatarColors } from '../../../domain/family/member';
import { Avatar } from '../../components/Avatar';
import { Choice } from '../../components/form/Choice';
import { PictureField } from '../../components/form/PictureField';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/Sheet';
import { useEditForm } from '../../hooks/forms/useEditForm';
import { t } from '../../i18n/translate';
import type { ScreenProps } from '../routes';

const offeredFaces = [...'🦊🐰🐻🐼🐨🐯🦁🐶🐱🐵🐸🐧🦉🦄🦖🐙🐬🐢🦋🐝🤖👽😎'];

export function ProfileEditorSheet({ route: { params } }: ScreenProps<'ProfileEditor'>): ReactNode {
  const form = useEditForm('updateProfile', params.draft, params.draft);
  const colorOptions = avatarColors.map((color) => ({
    value: color,
    label: t(`family.colors.${color}`),
    leading: (
      <Avatar member={{ displayName: form.values.displayName, avatarColor: color }} size={26} />
    ),
  }));
  return (
    <Sheet title={t('family.nameAndFace')} form={form}>
      <TextField {...form.bind('displayName')} kind="name" label={t('common.name')} />
      <PictureField
        {...form.bind('face')}
        label={t('family.face')}
        offered={offeredFaces}
        hint={form.values.face ? t('family.faceHint') : undefined}
      />
      <Choice {...form.bind('avatarColor')} label={t('family.color')} options={colorOptions} />
    </Sheet>
  );
}
