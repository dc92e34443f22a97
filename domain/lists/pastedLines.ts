import { checkInput } from '../input';
import { Refusal } from '../refusal';
import { withoutInvisibles } from '../typedText';
import { itemTextSchema } from './commands';

// A dash or a point right before a digit belongs to a number, as in "-18°" and "1.5 kg".
const BULLET = /^(?:[•◦‣⁃·▪●○]|[-*–—](?!\d)|\d{1,3}[.)](?!\d))\s*/u;
const EMPTY_BOX = /^(?:\[ ?\]|[☐▢□◻⬜])\uFE0F?\s*/u;
const TICKED_BOX = /^(?:\[[x✓]\]|[☑☒✓✔✅])\uFE0F?\s*/iu;
const BLANK_OR_RULE = /^[-–—_=*\s]*$/;

const LENGTH_OF_QUOTE = 24;

export interface PastedItem {
  text: string;
  done: boolean;
}

function itemInLine(line: string): PastedItem {
  const boxed = line.trim().replace(BULLET, '');
  const done = TICKED_BOX.test(boxed);
  return { text: boxed.replace(done ? TICKED_BOX : EMPTY_BOX, ''), done };
}

function checkedText(text: string): string {
  const checked = checkInput(itemTextSchema, text);
  if ('output' in checked) return checked.output;
  const { details } = checked.refusals[0];
  const subject = `${[...text].slice(0, LENGTH_OF_QUOTE).join('').trim()}…`;
  throw new Refusal(details.reason, { ...details, subject });
}

/** One item for each line, without the marks that notes apps add. A refusal names its line. */
export function itemsInText(typed: string): PastedItem[] {
  return typed
    .split(/[\r\n\u2028]+/)
    .map(itemInLine)
    .filter(({ text }) => !BLANK_OR_RULE.test(withoutInvisibles(text)))
    .map(({ text, done }) => ({ text: checkedText(text), done }));
}
