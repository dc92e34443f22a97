import { fireEvent, within } from '@testing-library/react-native/pure';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo, Alert, AppState } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { Person } from '../../../dev/stage/person';
import { eventually } from '../eventually';
import { startApp, stopApp } from './desk';
import { Device } from './device';
import { Wire } from './wire';

const alerts = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);

afterEach(() => {
  alerts.mockClear();
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
});

/** The whole app on a device, used as a person would: by what the screen says. */
export class Phone extends Device {
  private readonly id = randomUUID();
  private root!: ReactTestInstance;

  /** With the app not yet open. */
  static async unboxed() {
    return new Phone(await Wire.open());
  }

  static async signedOut() {
    const phone = await Phone.unboxed();
    phone.openApp();
    return phone;
  }

  static async of(person: Person) {
    const phone = await Phone.unboxed();
    await phone.signInAs(person);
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

  /** The emulator can lose a write that races a listener's start, so tests wait for this. */
  loaded() {
    return eventually(() => expect(this.screen.queryAllByLabelText('Loading').length).toBe(0));
  }

  /** Every text on show, from top to bottom. */
  texts() {
    return this.screen.queryAllByText(/./).map(({ children }) => children.join(''));
  }

  shows(text: string | RegExp) {
    return this.screen.queryAllByText(text).length > 0;
  }

  offers(label: string | RegExp) {
    return this.screen.queryAllByLabelText(label).length > 0;
  }

  see(text: string | RegExp, timeout?: number) {
    return this.waitUntil(() => this.shows(text), `“${text}” did not appear`, timeout);
  }

  /** For what is announced to a screen reader, such as the lark's cheer. */
  hear(text: string) {
    return eventually(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(text),
    );
  }

  seeNo(text: string | RegExp) {
    return this.waitUntil(() => !this.shows(text), `“${text}” did not go away`);
  }

  /** The last match, as that is in the topmost sheet. */
  async control(label: string | RegExp) {
    await this.waitUntil(() => this.offers(label), `No control is labelled “${label}”`);
    return this.screen.getAllByLabelText(label).at(-1)!;
  }

  async isChecked(label: string) {
    return (await this.control(label)).props.accessibilityState.checked;
  }

  async press(...labels: (string | RegExp)[]) {
    for (const label of labels) {
      await eventually(async () =>
        expect((await this.control(label)).props.accessibilityState?.busy).toBeFalsy(),
      );
      fireEvent.press(await this.control(label), { nativeEvent: { pageX: 0, pageY: 0 } });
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

  private waitUntil(holds: () => boolean, complaint: string, timeout?: number) {
    return eventually(() => {
      if (!holds()) throw new Error(complaint);
    }, timeout).catch(() => {
      throw new Error(`${complaint}. The screen shows: ${this.texts().join(' | ')}`);
    });
  }
}
