import * as Speech from 'expo-speech';
import { currentLocale } from '../../i18n/translate';

export async function readAloud(text: string): Promise<void> {
  // A second press would otherwise queue up behind the first.
  await Speech.stop();
  // Without its region, as a phone has no voice for German as spoken in Britain.
  Speech.speak(text, { language: currentLocale().language });
}
