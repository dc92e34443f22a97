import type { Time } from '../../domain/time/zones';
import { demoEmails, PARENT_PIN } from '../demo/logins';
import { CHILD_PIN } from '../stage/person';
import { PASSWORD } from '../stage/stage';

/** A control to press, by the start of its label, or a field to fill. */
export type Step = string | [label: string, text: string];

export interface Tour {
  /** Taken once, from the Welcome screen. */
  entry: Step[];
  viewport?: { width: number; height: number };
  /** What the clock says today, where that matters. */
  time?: Time;
  /** Each picture's name, and the steps to it from the first screen. */
  stops: Record<string, Step[]>;
}

export const tourEmails = {
  newcomer: 'new@example.com',
  unconfirmed: 'unconfirmed@example.com',
  empty: 'empty@example.com',
  crowded: 'crowded@example.com',
  board: 'board@example.com',
  large: 'large@example.com',
};

const signIn = (email: string): Step[] => [['E-mail', email], ['Password', PASSWORD], 'Sign in'];
const handTo = (name: string): Step[] => [
  'Hand the phone over',
  name,
  ['PIN for', CHILD_PIN],
  'Let’s go',
];
const settings = ['Family', 'Settings'];
const tabs = {
  today: [],
  wallet: ['Wallet'],
  lists: ['Lists'],
  chats: ['Chats'],
  family: ['Family'],
};

/** The children start out on it, so naming one takes them off. */
function boardTour(width: number, height: number, toggled: string[]): Tour {
  return {
    entry: [
      ...signIn(tourEmails.board),
      'Family',
      'Family board',
      ...toggled,
      'Use as family board',
    ],
    viewport: { width, height },
    time: '07:35',
    stops: { day: [] },
  };
}

export const tours: Record<string, Tour> = {
  'board-wide-six': boardTour(1180, 820, ['Jo', 'Alex']),
  'board-wide-three': boardTour(1180, 820, ['Ada']),
  'board-wide-one': boardTour(1180, 820, ['Leo', 'Mia', 'Ada']),
  'board-tall-six': boardTour(820, 1180, ['Jo', 'Alex']),
  'board-tall-one': boardTour(820, 1180, ['Leo', 'Mia', 'Ada']),
  'board-phone-six': boardTour(360, 640, ['Jo', 'Alex']),
  'board-phone-one': {
    ...boardTour(360, 640, ['Leo', 'Mia', 'Ada']),
    stops: { day: [], shopping: ['Add to the shopping'], leave: ['Leave the board'] },
  },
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
  owner: {
    entry: [...signIn(demoEmails.owner), 'Not now'],
    stops: {
      ...tabs,
      editor: ['Add chore'],
      'editor-more': ['Add chore', 'Sam', 'Mia', 'More', 'Chosen days', '10 min'],
      'all-chores': ['All chores'],
      review: ['Review Tidy'],
      reject: ['Review Tidy', 'Reject'],
      praise: ['Review Tidy', 'Approve with'],
      chore: ['Tidy the toys'],
      turns: ['All chores', 'Set the table'],
      move: ['Tidy the toys', 'Move to'],
      give: ['Tidy the toys', 'Give to'],
      routine: ['Show only Sam', 'Steps of Morning, for Sam'],
      steps: ['All chores', 'Bedtime', 'Edit chore'],
      routines: ['Show only Jo', 'Add routines', 'Sam is 3', 'After school'],
      week: ['The week'],
      'next-week': ['The week', 'The week after'],
      dinner: ['The week', 'Spaghetti'],
      event: ['Football'],
      'new-event': ['Add chore', 'Event'],
      'event-more': ['Football', 'Edit all', '30 min'],
      'only-sam': ['Show only Sam'],
      'next-dates': [
        'Add chore',
        'Sam',
        'More',
        'Weekday of the month',
        'Last',
        'Saturday',
        'Needs approval',
      ],
      history: ['All chores', 'Feed the cat'],
      households: ['Switch household'],
      handover: ['Hand the phone over'],
      pin: ['Hand the phone over', 'Sam'],
      challenges: ['Challenges'],
      'new-challenge': ['Challenges', 'New challenge'],
      charts: ['Charts'],
      'charts-money': ['Charts', 'Money'],
      ledger: ['Wallet', 'Sam'],
      payout: ['Wallet', 'Sam', 'Pay out', ['Amount', '500'], 'Save'],
      debit: ['Wallet', 'Sam', 'Take away', ['Amount', '1,500'], ['Reason', 'Broken vase'], 'Save'],
      allowance: ['Wallet', 'Mia', 'Allowance'],
      rewards: ['Wallet', 'Rewards'],
      reward: ['Wallet', 'Rewards', 'Pick the film'],
      'new-reward': ['Wallet', 'Rewards', 'Add reward', 'An ice'],
      interest: ['Wallet', 'Sam', 'Interest'],
      'pay-day': ['Wallet', 'Pay-day', 'Last week'],
      list: ['Lists', 'Groceries'],
      'list-suggestions': [
        'Lists',
        'Groceries',
        ['Add an item', 'milk'],
        'Add Milk',
        ['Add an item', 'ch'],
      ],
      'list-aisle': ['Lists', 'Groceries', 'Edit Milk'],
      'list-by-aisle': ['Lists', 'Groceries', 'By aisle'],
      'wish-lists': ['Lists', 'Wishes'],
      gifts: ['Lists', 'Wishes', 'Sam'],
      'new-wish': ['Lists', 'Wishes', 'Mia', ['Add an item', 'Roller skates']],
      'list-editor': ['Lists', 'Sunday lunch', 'Edit list'],
      item: ['Lists', 'Wishes', 'Sam', 'Edit Red'],
      chat: ['Chats', 'Everyone'],
      'shared-chat': ['Chats', 'Grown-ups'],
      'chat-members': ['Chats', 'Grown-ups', 'In this chat'],
      'edit-shared-chat': ['Chats', 'Grown-ups', 'Edit chat'],
      'new-chat': ['Chats', 'New chat'],
      member: ['Family', 'Sam'],
      'sign-out-elsewhere': [...settings, 'Sign out everywhere'],
      profile: ['Family', 'Sam', 'Name and face'],
      starters: ['Family', 'Sam', 'Pick starter', 'Make the bed'],
      'set-pin': ['Family', 'Sam', 'Change PIN'],
      pairing: ['Family', 'Sam', 'Set up their phone', 'Make a code'],
      'add-child': ['Family', 'Add child'],
      invite: ['Family', 'Invite', 'Make a code'],
      boards: ['Family', 'Family board'],
      away: ['Family', 'Away'],
      trip: ['Family', 'Away', 'Everyone'],
      'two-homes': ['Family', 'Away', 'Mia'],
      links: ['Family', 'Linked'],
      'link-code': ['Family', 'Linked', 'Make a link', 'Make a code'],
      'enter-link': ['Family', 'Linked', 'Enter their'],
      settings,
      household: [...settings, 'Household'],
      advanced: [...settings, 'Advanced', 'Quiet hours', 'Saturday'],
      subscription: [...settings, 'Subscription'],
      export: [...settings, 'Export'],
      notifications: [...settings, 'Notifications'],
      feed: [...settings, 'Calendar feed', 'Show link for Sam'],
      password: [...settings, 'Change password'],
      'delete-account': [...settings, 'Delete account'],
    },
  },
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
  crowdedchild: {
    entry: [...signIn(tourEmails.crowded), ...handTo('Zoë')],
    stops: { today: [], paywall: ['Charts', 'See Premium'] },
  },
};

export const leaveBoard: Step[] = ['Leave the board', ['Parent’s PIN', PARENT_PIN], 'Continue'];
