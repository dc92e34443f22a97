import type { Routes } from './routes';

// Gives `useNavigation` our routes everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
