import { useFocusEffect } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useEffectEvent } from 'react';
import type { Language } from '../../../domain/words/locale';
import { useFamily } from '../../context/FamilyContext';
import { useLocale } from '../../context/LocaleContext';
import { usePhoneState } from '../../context/PhoneStateContext';
import { useServices } from '../../context/ServicesContext';
import { sendCommand } from '../../data/server/calls';
import { useMembers } from '../family/useHouseholds';
import { useCommand } from '../sync/useCommand';

/**
 * Brings the member's choice to this phone while the calling screen is in front. A new language
 * draws every screen afresh, so one that was chosen on another phone would empty an open form.
 */
function useAppliedChoice(): Language | null {
  const { locale } = useFamily().me;
  const { remember } = usePhoneState();
  const choice = locale?.isChosen ? locale.language : null;
  useFocusEffect(useCallback(() => remember({ chosenLanguage: choice }), [choice, remember]));
  return choice;
}

/** The member's choice of language. Null follows the phone. */
export function useLanguageChoice(): [Language | null, (choice: Language | null) => Promise<void>] {
  const locale = useLocale();
  const setLanguage = useCommand('setLanguage');
  return [
    useAppliedChoice(),
    (choice) =>
      setLanguage({ ...locale, language: choice ?? locale.language, isChosen: choice !== null }),
  ];
}

/** Brings the member's choice to this phone, and tells the server what the phone then shows. */
export function useLanguageInStep(): void {
  const { me } = useFamily();
  const isFresh = useMembers(me.householdId).status === 'fresh';
  const { chosenLanguage = null } = usePhoneState();
  const { backend } = useServices();
  const locale = useLocale();
  const choice = useAppliedChoice();

  const report = useEffectEvent(() => {
    if (choice !== chosenLanguage || isEqual(me.locale, locale)) return;
    // What fails here is tried again at the next start or reconnection.
    sendCommand(backend, {
      name: 'setLanguage',
      input: locale,
      clientId: randomUUID(),
      householdId: me.householdId,
    }).catch(() => undefined);
  });
  // Not whenever the stored locale changes, or two phones that differ would answer each other for ever.
  useEffect(() => {
    if (isFresh) report();
  }, [isFresh, locale]);
}
