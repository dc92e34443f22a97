import type { ReactNode } from 'react';
import { View } from 'react-native';
import { starterNames, starters } from '../../../domain/chores/starters';
import { Field } from '../../components/form/Field';
import { Tile } from '../../components/Tile';
import { Touch } from '../../components/Touch';
import type { Binding } from '../../hooks/forms/useCheckedForm';
import { t } from '../../i18n/translate';

export function PictureField({ value, onChange }: Binding<string | null>): ReactNode {
  return (
    <Field label={t('chores.picture')} hint={t('chores.pictureHint')}>
      <View className="flex-row flex-wrap gap-1">
        {starterNames.map((name) => {
          const { picture } = starters[name];
          const isChosen = picture === value;
          return (
            <Touch
              key={name}
              role="radio"
              label={t('chores.pictureOf', { title: t(`chores.starters.${name}`) })}
              aria-checked={isChosen}
              onPress={() => onChange(isChosen ? null : picture)}
              className={`rounded-field border-[3px] ${isChosen ? 'border-accent' : 'border-card'}`}
            >
              <Tile icon="task-alt" picture={picture} size={42} />
            </Touch>
          );
        })}
      </View>
    </Field>
  );
}
