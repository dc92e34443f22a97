import { randomUUID } from 'node:crypto';
import { CHILD_PIN, type Person } from '../../../dev/stage/person';
import type { Stage } from '../../../dev/stage/stage';
import { paths } from '../../../domain/paths';
import { deviceTokenId } from '../../../domain/reminders/notification';
import { SECOND, after } from '../../../domain/time/durations';
import { signOutElsewhere } from '../../../functions/src/accounts/signingOut';
import { renderFeed } from '../../../functions/src/calendar/renderFeed';
import { checkCode } from '../../../functions/src/core/codes';
import { transact, type SignIn } from '../../../functions/src/core/scope';
import { joinHousehold } from '../../../functions/src/family/admission';
import { pairPhone } from '../../../functions/src/family/pairing';
import { PARENT_PIN, signInFrom, switchTo, type familyWithPins } from '../signIns';
import { memberOf } from '../stored';
import { succeeds, type Doors } from './doors';
import { Keyring, type KeyKind } from './keyring';
import type { Step } from './steps';

interface Phone {
  /** Also its push token. */
  endpointId: string;
  signIn: SignIn;
}

type Family = Awaited<ReturnType<typeof familyWithPins>> & { teen: Person };

/** Alex, who also owns a flat, takes a story's steps and keeps every key that they yield. */
export class CoParent {
  readonly carriedOut: Step['kind'][] = [];
  readonly keyring: Keyring;
  private own: SignIn;
  /** Those that are signed in, newest first. */
  private phones: Phone[] = [];
  private linkId: string | null = null;

  constructor(
    private readonly stage: Stage,
    private readonly doors: Doors,
    private readonly family: Family,
    private readonly flatId: string,
  ) {
    this.keyring = new Keyring(doors, family.jo.householdId, flatId);
    this.own = family.alex.signIn;
  }

  async live(steps: Step[]) {
    await this.addPhone(this.own);
    for (const step of steps) {
      this.stage.setTime(after(this.stage.now, SECOND));
      const work = this.start(step);
      if (work && (await succeeds(work))) this.carriedOut.push(step.kind);
    }
  }

  /** Gives nothing if the step has no phone or link to work on. */
  private start(step: Step): Promise<unknown> | undefined {
    const { family, phones, linkId } = this;
    const handedOver = phones.find(({ signIn }) => signIn.handedOverBy !== null);
    switch (step.kind) {
      case 'pairSparePhone':
        return this.pairSparePhone(family[step.child]);
      case 'handOver':
        return this.handOver(family[step.child]);
      case 'handOn':
        return (
          handedOver &&
          this.pass(handedOver, handedOver.signIn.uid === family.sam.id ? family.mia : family.sam)
        );
      case 'handBack':
        return handedOver && this.pass(handedOver, family.alex, PARENT_PIN);
      case 'keepInviteCode':
        return this.keepCode(
          'invite',
          this.doors.send(this.own, 'createInvite', { role: step.role }),
          async (code) =>
            (await this.stage.createAccount()).call(joinHousehold, { code, displayName: 'Al' }),
        );
      case 'keepLinkCode':
        return this.keepCode(
          'link',
          this.doors.send(this.own, 'createLinkCode', {}),
          async (code) => (await this.stage.createHome()).send('requestLink', { code }),
        );
      case 'keepPairingCode':
        return this.keepCode('pairing', this.pairingCode(family[step.child]), (code) =>
          this.pair(code),
        );
      case 'linkTheFlat':
        return this.linkTheFlat(step.codeFrom, step.isAccepted);
      case 'shareList':
        return linkId ? this.shareList(linkId) : undefined;
      case 'shareChat':
        return linkId ? this.shareChat(linkId, step.isWithJo ? [family.jo.id] : []) : undefined;
      case 'fetchFeed':
        return this.fetchFeed(
          step.of === 'alex' ? 'own feed' : 'child’s feed',
          this.own,
          family[step.of].id,
        );
      case 'fetchFeedAsChild': {
        const childrens = phones.filter(({ signIn }) => signIn.deviceId !== null);
        const signIn = childrens.at(step.phone % childrens.length)?.signIn;
        return signIn && this.fetchFeed('feed fetched as a child', signIn, signIn.uid);
      }
      case 'registerPushToken':
        return this.registerPushToken(phones[step.phone % phones.length], step.namesDevice);
      case 'changeTeensRole':
        return this.changeTeensRole();
      case 'beMadeAChild':
        return this.beMadeAChild(step.andBack);
      case 'signOutElsewhere':
        return this.signOutElsewhere();
    }
  }

  private async addPhone(signIn: SignIn) {
    const phone = { endpointId: randomUUID(), signIn };
    this.phones.unshift(phone);
    await this.keyring.keepSignIn(signIn);
    return phone;
  }

  private pairingCode(child: Person) {
    return this.doors.send(this.own, 'createPairingCode', { memberId: child.id });
  }

  /** Each code has a network of its own, so that no refusal is only the limit on guesses. */
  private async pair(code: string) {
    return signInFrom(await pairPhone(this.stage.run, { code, pin: CHILD_PIN }, `network ${code}`));
  }

  private async pairSparePhone(child: Person) {
    const { code } = await this.pairingCode(child);
    await this.addPhone(await this.pair(code));
    this.keyring.keepLastResort('pairs the same phone again', () => this.pair(code));
  }

  private async handOver(child: Person) {
    const inHand = this.phones.find(({ signIn }) => signIn.deviceId === null);
    await this.pass(inHand ?? (await this.addPhone(this.own)), child);
  }

  private async pass(phone: Phone, to: Person, pin = CHILD_PIN) {
    const { alex, sam } = this.family;
    const signIn = await switchTo(phone.signIn, to, pin, phone.endpointId);
    phone.signIn = signIn;
    await this.keyring.keepSignIn(signIn);
    this.keyring.keepLastResort('switches profile', () =>
      to === alex ? switchTo(signIn, sam, CHILD_PIN) : switchTo(signIn, alex, PARENT_PIN),
    );
  }

  private async keepCode(
    kind: 'invite' | 'link' | 'pairing',
    making: Promise<{ code: string }>,
    redeem: (code: string) => Promise<unknown>,
  ) {
    const { code } = await making;
    await this.keyring.keep(`${kind} code`, () =>
      succeeds(transact(this.stage.run, (scope) => checkCode(scope, kind, code, randomUUID()))),
    );
    this.keyring.keepLastResort(`uses the ${kind} code`, () => redeem(code));
  }

  private async linkTheFlat(codeFrom: 'home' | 'flat', isAccepted: boolean) {
    const { doors, flatId } = this;
    const { jo } = this.family;
    const [giver, taker] =
      codeFrom === 'home' ? [jo.householdId, flatId] : [flatId, jo.householdId];
    const code = await doors.send(this.own, 'createLinkCode', {}, giver);
    const { linkId } = await doors.send(this.own, 'requestLink', code, taker);
    const accept = () =>
      doors.send(codeFrom === 'home' ? jo.signIn : this.own, 'acceptLink', { linkId }, giver);

    await this.keyring.keep(`link by the code from ${codeFrom}`, () =>
      doors.reads(this.own, `${paths.familyLinks}/${linkId}`),
    );
    this.keyring.keepLastResort('has the link accepted', accept);
    if (!isAccepted) return;
    await accept();
    this.linkId = linkId;
  }

  private async shareList(sharedWithLinkId: string) {
    const { doors, family, flatId } = this;
    const listId = randomUUID();
    const path = `${paths.lists(family.jo.householdId)}/${listId}`;
    await doors.send(this.own, 'saveList', {
      listId,
      type: 'shopping',
      name: 'Ours',
      sharedWithLinkId,
    });
    await this.keyring.keep(
      'shared list',
      async () =>
        (await doors.reads(this.own, path)) && doors.addsItemFrom(flatId, this.own, listId),
    );
  }

  private async shareChat(linkId: string, memberIds: string[]) {
    const groupId = randomUUID();
    await this.doors.send(this.own, 'saveChatGroup', { groupId, name: 'Ours', memberIds, linkId });
    await this.family.alex.say('Hello', groupId);
    await this.keyring.keep('shared chat', () => this.doors.marksRead(this.own, groupId));
  }

  private async fetchFeed(kind: KeyKind, signIn: SignIn, memberId: string) {
    const { url } = await this.doors.send(signIn, 'getCalendarFeed', { memberId });
    await this.keyring.keep(kind, async () => (await renderFeed(this.stage.run, url)) !== null);
  }

  /** In each of the holder's households, as the app does. Format 1's app names no device. */
  private async registerPushToken({ endpointId, signIn }: Phone, namesDevice: boolean) {
    const { doors, family, flatId } = this;
    const { uid: memberId, deviceId } = signIn;
    const isOwn = deviceId === null;
    for (const householdId of [family.jo.householdId, ...(isOwn ? [flatId] : [])]) {
      await doors
        .clientOf(signIn)
        .collection(paths.deviceTokens(householdId))
        .doc(deviceTokenId(memberId, endpointId))
        .set({
          memberId,
          platform: 'ios',
          token: endpointId,
          endpointId,
          ...(namesDevice && { deviceId }),
        });
    }
    await this.keyring.keep(isOwn ? 'own push token' : 'child’s push token', async () =>
      (await doors.tokensThatHear()).includes(endpointId),
    );
  }

  private async changeTeensRole() {
    const { id: memberId, role } = await memberOf(this.family.teen);
    await this.doors.send(this.own, 'setRole', {
      memberId,
      role: role === 'child' ? 'parent' : 'child',
    });
  }

  private async beMadeAChild(andBack: boolean) {
    const { jo, alex } = this.family;
    await jo.send('setRole', { memberId: alex.id, role: 'child' });
    if (andBack) await jo.send('setRole', { memberId: alex.id, role: 'parent' });
    this.phones = this.phones.filter(({ signIn }) => signIn.deviceId === null);
    this.linkId = null;
    if (this.phones.length === 0) await this.addPhone(this.own);
  }

  private async signOutElsewhere() {
    this.own = signInFrom(await signOutElsewhere(this.stage.run, {}, this.own));
    this.phones = this.phones.filter(
      ({ signIn }) => signIn.deviceId !== null && signIn.handedOverBy === null,
    );
    await this.addPhone(this.own);
  }
}
