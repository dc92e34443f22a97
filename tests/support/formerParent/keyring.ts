import { FAMILY_CHAT_ID } from '../../../domain/chats/chat';
import { paths } from '../../../domain/paths';
import type { SignIn } from '../../../functions/src/core/scope';
import { succeeds, type Doors } from './doors';

export const keyKinds = [
  'own sign-in',
  'paired sign-in',
  'handed-over sign-in',
  'invite code',
  'link code',
  'pairing code',
  'link by the code from home',
  'link by the code from flat',
  'shared list',
  'shared chat',
  'own feed',
  'child’s feed',
  'feed fetched as a child',
  'own push token',
  'child’s push token',
] as const;

export type KeyKind = (typeof keyKinds)[number];

/** Every sign-in, code, link and address that Alex ever held, whether or not it still works. */
export class Keyring {
  private readonly keys: { kind: KeyKind; works(): Promise<boolean> }[] = [];
  private readonly signIns: SignIn[] = [];
  private readonly lastResorts: { what: string; attempt(): Promise<unknown> }[] = [];

  constructor(
    private readonly doors: Doors,
    private readonly homeId: string,
    private readonly flatId: string,
  ) {}

  /** Asking whether it works must not use it up. */
  async keep(kind: KeyKind, works: () => Promise<boolean>) {
    if (!(await works())) throw new Error(`A new ${kind} does not work`);
    this.keys.push({ kind, works });
  }

  async keepSignIn(signIn: SignIn) {
    if (this.signIns.includes(signIn)) return;
    const { doors, homeId } = this;
    const familyChat = `${paths.chatGroups(homeId)}/${FAMILY_CHAT_ID}`;
    const childs = signIn.handedOverBy === null ? 'paired' : 'handed-over';
    this.signIns.push(signIn);
    await this.keep(
      `${signIn.deviceId === null ? 'own' : childs} sign-in`,
      async () => (await doors.reads(signIn, familyChat)) && doors.acts(signIn),
    );
  }

  /** For a use that would spend its key, as joining spends an invite code. Only `waysIn` tries it. */
  keepLastResort(what: string, attempt: () => Promise<unknown>) {
    this.lastResorts.push({ what, attempt });
  }

  async workingKeys() {
    const working: string[] = [];
    for (const { kind, works } of this.keys) if (await works()) working.push(kind);
    return working;
  }

  /** Tries everything in every way, and names what worked. */
  async waysIn() {
    const ways = [
      ...(await this.workingKeys()),
      ...(await this.doors.openTo(this.signIns, this.flatId)),
    ];
    for (const { what, attempt } of this.lastResorts)
      if (await succeeds(attempt())) ways.push(what);
    return ways;
  }
}
