import { demoEmails } from '../../demo/logins';
import { boardTours } from './boardTours';
import { ownerTour } from './ownerTour';
import { handTo, settings, signIn, tabs, tourEmails, type Tour } from './tour';

export const tours: Record<string, Tour> = {
  ...boardTours,
  pictures: {
    entry: [...signIn(tourEmails.board), ...handTo('Leo')],
    time: '07:35',
    stops: { today: [] },
  },
  visitor: {
    entry: [],
    stops: {
      welcome: [],
      'sign-up': ['I am new here', 'Create account'],
      reset: ['I forgot', ['E-mail', 'who@example.com'], 'Send code'],
      pair: ['This is a child'],
    },
  },
  unconfirmed: { entry: signIn(tourEmails.unconfirmed), stops: { confirm: [] } },
  newcomer: {
    entry: signIn(tourEmails.newcomer),
    stops: {
      households: [],
      create: ['Create household'],
      currency: ['Create household', 'Currency', ['Search', 'kron']],
      join: ['Join with code'],
    },
  },
  owner: ownerTour,
  largephone: {
    entry: [...signIn(demoEmails.owner), 'Not now'],
    viewport: { width: 390, height: 844 },
    stops: { today: [], tomorrow: ['Tomorrow'] },
  },
  tablet: {
    entry: [...signIn(demoEmails.owner), 'Not now'],
    viewport: { width: 1180, height: 820 },
    stops: {
      today: [],
      editor: ['Add chore'],
      charts: ['Charts'],
      chat: ['Chats', 'Everyone'],
      toast: ['Wallet', 'Sam', 'Pay out', ['Amount', '500'], 'Save'],
    },
  },
  uprighttablet: {
    entry: [...signIn(demoEmails.owner), 'Not now'],
    viewport: { width: 820, height: 1180 },
    stops: { today: [], list: ['Lists', 'Groceries'], family: ['Family'] },
  },
  coparent: {
    entry: signIn(demoEmails.coParent),
    stops: { today: [], member: ['Family', 'Alex'], owner: ['Family', 'Jo'] },
  },
  child: {
    entry: [...signIn(demoEmails.owner), ...handTo('Sam')],
    stops: {
      ...tabs,
      chore: ['Tidy the toys'],
      undo: ['Tidy the toys, for'],
      wishes: ['Lists', 'Sam'],
      goal: ['Wallet', 'Edit goal'],
      'put-aside': ['Wallet', 'Put aside'],
      chat: ['Chats', 'Everyone'],
      week: ['Wallet', 'My week'],
      rewards: ['Wallet', 'Rewards'],
      charts: ['Charts'],
      settings,
    },
  },
  empty: {
    entry: signIn(tourEmails.empty),
    stops: {
      ...tabs,
      'all-chores': ['All chores'],
      chat: ['Chats', 'Everyone'],
      links: ['Family', 'Linked'],
      charts: ['Charts'],
      paywall: ['Challenges', 'See Premium'],
    },
  },
  crowded: {
    entry: [...signIn(tourEmails.crowded), 'Not now'],
    stops: {
      ...tabs,
      review: ['Review'],
      editor: ['Add chore'],
      'all-chores': ['All chores'],
      ledger: ['Wallet', 'Zoë'],
      list: ['Lists', 'Shopping for'],
      chat: ['Chats', 'Everyone'],
    },
  },
  largefamily: {
    entry: signIn(tourEmails.large),
    viewport: { width: 360, height: 1280 },
    stops: {
      today: [],
      charts: ['Charts'],
      'charts-money': ['Charts', 'Money'],
      'charts-points': ['Charts', 'Points'],
    },
  },
  unknownzone: { entry: signIn(tourEmails.unknownZone), stops: { notice: [] } },
  wrongclock: {
    entry: signIn(tourEmails.empty),
    time: '09:00',
    daysAhead: 3,
    stops: { today: [] },
  },
  leftbehind: {
    entry: signIn(tourEmails.leftBehind),
    stops: { paywall: ['Lists', 'Wishes', 'New list', ['Name', 'Easter'], 'Save'] },
  },
  crowdedchild: {
    entry: [...signIn(tourEmails.crowded), ...handTo('Zoë')],
    stops: { today: [], paywall: ['Charts', 'See Premium'] },
  },
};
