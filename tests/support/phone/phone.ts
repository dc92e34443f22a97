import { fireEvent, within } from '@testing-library/react-native/pure';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, Alert, AppState } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { Person } from '../../../dev/stage/person';
import type { Stage } from '../../../dev/stage/stage';
import { watchAccount, type Account } from '../../../src/data/server/auth';
import { loadPhoneState, savePhoneState } from '../../../src/data/storage/phoneState';
import { eventually } from '../eventually';
import { mayBeOnShow, renders, startApp, stopApp } from './desk';
import { Device } from './device';
import { listenersStarted } from './listeners';
import { Wire } from './wire';

const alerts = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);

/** Searching the tree is slow, so this looks again only once something has been drawn. */
function oncePerDrawing<Found>(search: () => Found) {
  let last = { drawing: renders.count, found: search() };
  return () => {
    if (last.drawing !== renders.count) last = { drawing: renders.count, found: search() };
    return last.found;
  };
}

/** The whole app on a device, used as a person would: by what the screen says. */
export class Phone extends Device {
  private readonly id = randomUUID();
  private root!: ReactTestInstance;

  /** With the app not yet open. */
  static async unboxed(stage: Stage) {
    return new Phone(await Wire.open(stage));
  }

  static async signedOut(stage: Stage) {
    const phone = await Phone.unboxed(stage);
    phone.openApp();
    return phone;
  }

  static async of(person: Person) {
    const phone = await Phone.unboxed(person.stage);
    await phone.signInAs(person);
    await phone.rememberAccount();
    phone.openApp();
    await phone.see(person.householdId ? /^Hi, / : 'Your households');
    await phone.loaded();
    return phone;
  }

  get screen() {
    return within(this.root);
  }

  openApp() {
    this.root = startApp(this.id, this.services);
  }

  closeApp() {
    stopApp(this.id);
  }

  override async switchOff() {
    this.closeApp();
    await super.switchOff();
  }

  /** Brings the app back to the front at a later time. */
  wakeAt(time: string) {
    this.time = new Date(time);
    this.setAppState('active');
  }

  setAppState(state: 'active' | 'background') {
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
  }

  clipboard() {
    return jest.mocked(setStringAsync).mock.lastCall![0];
  }

  async restart() {
    this.closeApp();
    await this.reboot();
    this.openApp();
  }

  async loaded() {
    // First too, which spares a search of the screen at each answer.
    await this.listening();
    const hasLoaded = oncePerDrawing(() => !this.offers('Loading'));
    await this.waitUntil(hasLoaded, 'The screen did not load');
    await this.listening();
  }

  /** Every text on show, from top to bottom. */
  texts() {
    return this.screen.queryAllByText(/./).map(({ children }) => children.join(''));
  }

  shows(text: string | RegExp) {
    return mayBeOnShow(text) && this.screen.queryAllByText(text).length > 0;
  }

  offers(label: string | RegExp) {
    return this.labelled(label).length > 0;
  }

  see(text: string | RegExp, timeout?: number) {
    const isShown = oncePerDrawing(() => this.shows(text));
    return this.waitUntil(isShown, `“${text}” did not appear`, timeout);
  }

  /** For what is announced to a screen reader, such as the lark's cheer. */
  hear(text: string) {
    return eventually(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(text),
    );
  }

  seeNo(text: string | RegExp) {
    const isGone = oncePerDrawing(() => !this.shows(text));
    return this.waitUntil(isGone, `“${text}” did not go away`);
  }

  /** The last match, as that is in the topmost sheet. */
  async control(label: string | RegExp) {
    const find = oncePerDrawing(() => this.labelled(label).at(-1));
    await this.waitUntil(() => find() !== undefined, `No control is labelled “${label}”`);
    return find()!;
  }

  async isChecked(label: string) {
    return (await this.control(label)).props.accessibilityState.checked;
  }

  async press(...labels: (string | RegExp)[]) {
    for (const label of labels) {
      await this.listening();
      const idle = await eventually(async () => {
        const control = await this.control(label);
        expect(control.props.accessibilityState?.busy).toBeFalsy();
        return control;
      });
      fireEvent.press(idle, { nativeEvent: { pageX: 0, pageY: 0 } });
    }
  }

  async fill(fields: Record<string, string>) {
    for (const [label, text] of Object.entries(fields))
      fireEvent.changeText(await this.control(label), text);
  }

  async typed(label: string) {
    return (await this.control(label)).props.value;
  }

  /** Presses a button of the phone's own dialog, and returns what the dialog said. */
  async answer(buttonText: string) {
    await this.waitUntil(() => alerts.mock.calls.length > 0, 'No question was asked');
    const [title, message, buttons] = alerts.mock.calls.pop()!;
    buttons!.find(({ text }) => text === buttonText)!.onPress!();
    return `${title} ${message ?? ''}`.trim();
  }

  /** As the app does after a sign-in, so that its next start skips the welcome screen. */
  private async rememberAccount() {
    let stopWatching!: () => void;
    const account = await new Promise<Account | null>((resolve) => {
      stopWatching = watchAccount(this.services.backend, resolve);
    });
    stopWatching();
    await savePhoneState(this.storage, { ...(await loadPhoneState(this.storage)), account });
  }

  private labelled(label: string | RegExp) {
    return mayBeOnShow(label) ? this.screen.queryAllByLabelText(label) : [];
  }

  /** The emulator can lose a write that races a listener's start, so a test never starts one then. */
  private async listening() {
    if (this.wire.state === 'up') await listenersStarted(this.services);
  }

  private waitUntil(holds: () => boolean, complaint: string, timeout?: number) {
    return eventually(() => {
      if (!holds()) throw new Error(complaint);
    }, timeout).catch(() => {
      throw new Error(`${complaint}. The screen shows: ${this.texts().join(' | ')}`);
    });
  }
}
