import { CHILD_PIN } from '../stage/person';
import { PASSWORD } from '../stage/stage';

export const demoEmails = {
  owner: 'jo@example.com',
  coParent: 'alex@example.com',
  grandparent: 'nana@example.com',
};

export const PARENT_PIN = '9999';

export const loginsText = `
Test logins (the password is "${PASSWORD}")
  ${demoEmails.owner}     Jo, who owns The Robins, on Premium
  ${demoEmails.coParent}   Alex, the co-parent
  ${demoEmails.grandparent}   Nana, of a linked household on the free plan
PINs: ${CHILD_PIN} for Sam and Mia, ${PARENT_PIN} for Jo and Alex
The board: sign in as Jo, then Family, Family board, Use as family board
`;
