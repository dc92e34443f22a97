import { createContext, useContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import type { Member } from '../../domain/family/member';
import { HomeProvider, useHome, type Home, type LoadedHome } from './HomeContext';
import { useRequired } from './useRequired';

/** The household, as the signed-in member sees it. */
export interface Family extends Home {
  me: Member;
}

const ViewerContext = createContext<Member | null>(null);

export function FamilyProvider({
  me,
  children,
  ...home
}: PropsWithChildren<LoadedHome & { me: Member }>): ReactNode {
  return (
    <HomeProvider {...home}>
      <ViewerContext value={me}>{children}</ViewerContext>
    </HomeProvider>
  );
}

export function useFamily(): Family {
  const home = useHome();
  const me = useRequired(ViewerContext);
  return useMemo(() => ({ ...home, me }), [home, me]);
}

/** Null on a board, which is nobody's. */
export function useViewer(): Member | null {
  return useContext(ViewerContext);
}
