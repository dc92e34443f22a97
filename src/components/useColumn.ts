import { useWindowDimensions } from 'react-native';

const WIDEST = 680;

interface Column {
  width: number;
  /** What is left over on each side. A phone has none. */
  gutter: number;
}

/** The middle of the window, to which content keeps so that it stays readable on a tablet. */
export function useColumn(): Column {
  const { width } = useWindowDimensions();
  return { width: Math.min(width, WIDEST), gutter: Math.max(0, width - WIDEST) / 2 };
}
