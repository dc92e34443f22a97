import type { FontSource } from 'expo-font';
import type { TextStyle } from 'react-native';

export const fontFiles = {
  ChorelarkIcons: require('../../assets/fonts/ChorelarkIcons.ttf'),
  'Nunito-SemiBold': require('../../assets/fonts/Nunito-SemiBold.ttf'),
  'Nunito-ExtraBold': require('../../assets/fonts/Nunito-ExtraBold.ttf'),
} satisfies Record<string, FontSource>;

/** For text inputs, which take no classes. */
export const bodyFont = { fontFamily: 'Nunito-SemiBold', fontSize: 16 } satisfies TextStyle;
