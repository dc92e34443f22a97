import type { Device } from '../../../domain/devices/device';
import { paths } from '../../../domain/paths';
import { forMembers, forParents } from '../live/access';
import { documentSource, querySource, type Source } from '../live/source';

export function deviceSource(householdId: string, deviceId: string): Source<Device | null> {
  return documentSource(paths.devices(householdId), deviceId, forMembers(householdId));
}

export function devicesSource(householdId: string, memberId: string): Source<Device[]> {
  return querySource({
    path: paths.devices(householdId),
    access: forParents(householdId),
    where: [['memberIds', 'array-contains', memberId]],
  });
}
