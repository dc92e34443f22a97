import fc from 'fast-check';
import { stepOf } from '../stepOf';

// Plain data, so that a failure shrinks to a few readable steps.

const child = fc.constantFrom('sam', 'mia');
/** Which of Alex's phones, newest first. */
const phone = fc.nat(3);

const steps = [
  stepOf(3, 'pairSparePhone', { child }),
  stepOf(4, 'handOver', { child }),
  stepOf(3, 'handOn', {}),
  stepOf(2, 'handBack', {}),
  stepOf(2, 'keepInviteCode', { role: fc.constantFrom('parent', 'child') }),
  stepOf(2, 'keepLinkCode', {}),
  stepOf(2, 'keepPairingCode', { child }),
  stepOf(4, 'linkTheFlat', {
    codeFrom: fc.constantFrom('home', 'flat'),
    isAccepted: fc.constantFrom(true, true, false),
  }),
  stepOf(3, 'shareList', {}),
  stepOf(3, 'shareChat', { isWithJo: fc.boolean() }),
  stepOf(4, 'fetchFeed', { of: fc.constantFrom('alex', 'sam', 'teen') }),
  stepOf(3, 'fetchFeedAsChild', { phone }),
  stepOf(6, 'registerPushToken', { phone, namesDevice: fc.boolean() }),
  stepOf(2, 'changeTeensRole', {}),
  stepOf(1, 'beMadeAChild', { andBack: fc.constantFrom(true, true, false) }),
  stepOf(1, 'signOutElsewhere', {}),
];

export const stepKinds = steps.map(({ kind }) => kind);

export const stories = fc.array(fc.oneof(...steps), { maxLength: 24, size: 'max' });

export type Step = typeof stories extends fc.Arbitrary<(infer Value)[]> ? Value : never;

/** Takes every kind of step, in an order that leaves the keys working. */
export const fullStory: Step[] = [
  { kind: 'beMadeAChild', andBack: true },
  { kind: 'signOutElsewhere' },
  { kind: 'handOver', child: 'mia' },
  { kind: 'handBack' },
  { kind: 'registerPushToken', phone: 0, namesDevice: true },
  { kind: 'handOver', child: 'sam' },
  { kind: 'handOn' },
  { kind: 'pairSparePhone', child: 'sam' },
  { kind: 'registerPushToken', phone: 0, namesDevice: false },
  { kind: 'keepInviteCode', role: 'parent' },
  { kind: 'keepLinkCode' },
  { kind: 'keepPairingCode', child: 'mia' },
  { kind: 'linkTheFlat', codeFrom: 'flat', isAccepted: true },
  { kind: 'shareList' },
  { kind: 'shareChat', isWithJo: true },
  { kind: 'fetchFeed', of: 'teen' },
  { kind: 'changeTeensRole' },
  { kind: 'fetchFeed', of: 'alex' },
  { kind: 'fetchFeed', of: 'sam' },
  { kind: 'fetchFeedAsChild', phone: 1 },
];

/** Two households have one link at most, so the other side needs a story of its own. */
export const linkedFromHome: Step[] = [
  { kind: 'registerPushToken', phone: 0, namesDevice: true },
  { kind: 'linkTheFlat', codeFrom: 'home', isAccepted: true },
  { kind: 'shareList' },
  { kind: 'shareChat', isWithJo: true },
];
