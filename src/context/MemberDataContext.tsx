import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { openMemberData, type MemberData } from '../data/memberData';
import { useAccount } from './AccountContext';
import { useServices } from './ServicesContext';
import { useToaster } from './ToastContext';
import { useOnForeground, useOnLeaving } from './useOnAppState';
import { useRequired } from './useRequired';

const MemberDataContext = createContext<MemberData | null>(null);

export function MemberDataProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { uid } = useAccount();
  const toaster = useToaster();
  const [memberData, setMemberData] = useState<MemberData | null>(null);

  useEffect(() => {
    const opening = openMemberData(services, uid, toaster);
    void opening.then(setMemberData);
    return () => void opening.then(({ close }) => close());
  }, [services, uid, toaster]);
  useOnLeaving(() => void memberData?.outbox.release());
  useOnForeground(() => void memberData?.outbox.resume());

  return memberData && <MemberDataContext value={memberData}>{children}</MemberDataContext>;
}

export function useMemberData(): MemberData {
  return useRequired(MemberDataContext);
}
