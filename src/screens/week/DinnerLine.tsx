import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dishNamed, type Dinner } from '../../../domain/dinners/dinner';
import { may } from '../../../domain/family/member';
import { IconButton } from '../../components/Button';
import { useFamily } from '../../context/FamilyContext';
import { useToaster } from '../../context/ToastContext';
import { useShoppingTarget } from '../../hooks/lists/useShoppingTarget';
import { useDishes } from '../../hooks/plans/usePlans';
import { t } from '../../i18n/translate';
import { DINNER_PICTURE } from '../events/eventWording';
import { PlanLine } from './PlanLine';

export function DinnerLine({ day, title }: Dinner): ReactNode {
  const navigation = useNavigation();
  const canEdit = may(useFamily().me, 'manageLists');
  const { tell } = useToaster();
  const shopping = useShoppingTarget();
  const ingredients = dishNamed(useDishes(), title)?.ingredients ?? '';

  function addIngredients(): void {
    if (!shopping) return tell(t('week.noShoppingList'));
    shopping.add(ingredients);
    tell(t('week.ingredientsAdded', { name: shopping.list.name }));
  }

  return (
    <View className="flex-row items-center gap-2">
      <PlanLine
        picture={DINNER_PICTURE}
        title={title}
        detail={t('week.dinner')}
        onPress={canEdit ? () => navigation.navigate('Dinner', { day, title }) : undefined}
      />
      {canEdit && ingredients !== '' && (
        <IconButton
          look="secondary"
          icon="add-shopping-cart"
          label={t('week.addIngredients', { title })}
          onPress={addIngredients}
        />
      )}
    </View>
  );
}
