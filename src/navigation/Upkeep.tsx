import { addDays } from '../../domain/time/days';
import { useFamily } from '../context/FamilyContext';
import { useLanguageInStep } from '../hooks/account/useLanguage';
import { useWaitingInvite } from '../hooks/account/useWaitingInvite';
import { useChatUpkeep } from '../hooks/chats/useChatUpkeep';
import { useDay } from '../hooks/chores/useOccurrences';
import { useKeepShoppingFresh } from '../hooks/lists/useShoppingTarget';
import { useUnfinishedPurchases } from '../hooks/premium/usePurchases';
import { useForgetLostAccess } from '../hooks/sync/useForgetLostAccess';
import type { ScreenProps } from '../screens/routes';
import { usePushMessages } from './usePushMessages';

/** What goes on behind the tabs. It is a component, so that what it hears redraws none of them. */
export function Upkeep({ navigation }: Pick<ScreenProps<'Tabs'>, 'navigation'>): null {
  usePushMessages(navigation);
  useWaitingInvite();
  useUnfinishedPurchases();
  useForgetLostAccess();
  useChatUpkeep();
  useLanguageInStep();
  useKeepShoppingFresh();
  // Loaded ahead, so that tomorrow morning works without a connection.
  useDay(addDays(useFamily().today, 1));
  return null;
}
