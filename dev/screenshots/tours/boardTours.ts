import { PARENT_PIN } from '../../demo/logins';
import { signIn, tourEmails, type Step, type Tour } from './tour';

/** The children start out on the board, so `toggled` takes a child off and puts a parent on. */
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

export const boardTours: Record<string, Tour> = {
  'board-wide-six': boardTour(1180, 820, ['Jo', 'Alex']),
  'board-wide-three': boardTour(1180, 820, ['Ada']),
  'board-wide-one': boardTour(1180, 820, ['Leo', 'Mia', 'Ada']),
  'board-tall-six': boardTour(820, 1180, ['Jo', 'Alex']),
  'board-tall-one': boardTour(820, 1180, ['Leo', 'Mia', 'Ada']),
  'board-phone-six': boardTour(360, 640, ['Jo', 'Alex']),
  'board-phone-one': {
    ...boardTour(360, 640, ['Leo', 'Mia', 'Ada']),
    stops: {
      day: [],
      shopping: ['Add to the shopping'],
      added: ['Add to the shopping', ['Item', 'Jam'], 'Add'],
      leave: ['Leave the board'],
    },
  },
};

export const leaveBoard: Step[] = ['Leave the board', ['Parent’s PIN', PARENT_PIN], 'Continue'];
