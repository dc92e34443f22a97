import type { Device } from '../../../domain/devices/device';
import { useFamily } from '../../context/FamilyContext';
import { useLive, type Live } from '../../context/useLive';
import { boardsSource } from '../../data/resources/board';
import { devicesSource } from '../../data/resources/devices';

/** For a parent: the phones on which a child profile is signed in. */
export function useDevices(memberId: string): Live<Device[]> {
  return useLive(devicesSource(useFamily().household.id, memberId));
}

export function useBoards(): Live<Device[]> {
  return useLive(boardsSource(useFamily().household.id));
}
