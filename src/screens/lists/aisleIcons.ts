import type { Aisle } from '../../../domain/lists/aisle';
import type { IconName } from '../../components/Icon';

export const aisleIcons: Record<Aisle, IconName> = {
  produce: 'eco',
  bakery: 'bakery-dining',
  meat: 'set-meal',
  dairy: 'egg',
  cupboard: 'rice-bowl',
  drinks: 'local-drink',
  frozen: 'ac-unit',
  household: 'cleaning-services',
};
