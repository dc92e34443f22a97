import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { t } from '../i18n/translate';
import { Button } from './Button';

export function LegalLinks(): ReactNode {
  const { pages } = useServices();
  return (
    <View className="flex-row flex-wrap justify-center">
      <Button
        look="quiet"
        label={t('common.terms')}
        onPress={() => Linking.openURL(pages.termsUrl)}
      />
      <Button
        look="quiet"
        label={t('common.privacy')}
        onPress={() => Linking.openURL(pages.privacyUrl)}
      />
    </View>
  );
}
