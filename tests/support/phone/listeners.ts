import type { Services } from '../../../src/context/ServicesContext';
import * as memberData from '../../../src/data/memberData';

const opened = jest.spyOn(memberData, 'openMemberData');

/** Waits for the first answer to each of this app's listeners, also those that show no spinner. */
export async function listenersStarted({ backend }: Services) {
  const latest = opened.mock.calls.findLastIndex(([services]) => services.backend === backend);
  const data: memberData.MemberData | undefined = await opened.mock.results[latest]?.value;
  await data?.live.started();
}
