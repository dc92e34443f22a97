import isEqual from 'fast-deep-equal';
import { useMemo } from 'react';
import type { LoadedHome } from '../../context/HomeContext';
import { useMemberData } from '../../context/MemberDataContext';
import { useLive, useLiveEach, type Live } from '../../context/useLive';
import { useWhenRemoved } from '../../context/useWhenRemoved';
import { boardMemberSource } from '../../data/resources/board';
import { deviceSource } from '../../data/resources/devices';
import { t } from '../../i18n/translate';
import { isDeviceGone, useSignOutWhen } from '../account/useSignOutFromAfar';
import { useHousehold } from '../family/useHouseholds';

/** The household, with those who are on this board. */
export function useBoardHome(householdId: string, deviceId: string): Live<LoadedHome> {
  const { live } = useMemberData();
  const device = useLive(deviceSource(householdId, deviceId));
  const household = useHousehold(householdId);
  const memberIds = device.data?.board?.memberIds;
  const { states } = useLiveEach((memberIds ?? []).map((id) => boardMemberSource(householdId, id)));
  const everyone = useMemo(() => states.flatMap(({ data }) => data ?? []), [states]);

  useSignOutWhen(isDeviceGone(device), t('board.signedOut'));
  useWhenRemoved(memberIds, (memberId) =>
    live.forget(({ audience }) => isEqual(audience, { memberId })),
  );

  const hasMembers =
    memberIds !== undefined &&
    states.every(({ data, status }) => data !== undefined || status === 'denied');
  return {
    ...household,
    data: household.data && hasMembers ? { household: household.data, everyone } : undefined,
  };
}
