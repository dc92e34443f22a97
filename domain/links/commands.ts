import * as v from 'valibot';
import { codeSchema } from '../family/codes';
import { idSchema, noInput } from '../input';

export const linkCommands = {
  createLinkCode: noInput,
  requestLink: v.object({ code: codeSchema }),
  acceptLink: v.object({ linkId: idSchema }),
  /** Also declines or withdraws a link that is still pending. */
  unlink: v.object({ linkId: idSchema }),
};

export interface LinkResults {
  createLinkCode: { code: string };
  requestLink: { linkId: string };
}
