import type { ReactNode } from 'react';
import { languageNames, languages } from '../../../domain/words/locale';
import { Choice, optionsOf } from '../../components/form/Choice';
import { useLanguageChoice } from '../../hooks/account/useLanguage';
import { useAction } from '../../hooks/ui/useAction';
import { t } from '../../i18n/translate';

export function LanguageChoice(): ReactNode {
  const [choice, choose] = useLanguageChoice();
  return (
    <Choice
      value={choice}
      onChange={useAction(choose).run}
      label={t('settings.language')}
      options={[
        { value: null, label: t('settings.phonesLanguage') },
        ...optionsOf(languages, (language) => languageNames[language]),
      ]}
    />
  );
}
