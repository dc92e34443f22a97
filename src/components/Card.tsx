import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { usePalette } from '../context/ThemeContext';

export function Card({ className = '', ...props }: ViewProps): ReactNode {
  return (
    <View className={`gap-4 rounded-card border border-edge bg-card p-5 ${className}`} {...props} />
  );
}

/** A ground for white text. It runs into violet, from indigo or from the colour given. */
export function Gradient({
  from,
  className = '',
  children,
  ...props
}: ViewProps & { from?: string }): ReactNode {
  const { fill, glow } = usePalette();
  return (
    <View className={`overflow-hidden ${className}`} {...props}>
      <LinearGradient
        colors={[from ?? fill, glow]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
