import { Platform } from 'react-native';

export const platform = Platform.OS === 'android' ? 'android' : 'ios';
