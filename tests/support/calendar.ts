import ICAL from 'ical.js';
import { Person } from '../../dev/stage/person';
import { renderFeed } from '../../functions/src/calendar/renderFeed';

/** Reads a feed with a parser that shares no code with the writer. */
export function eventsIn(feed: string) {
  return new ICAL.Component(ICAL.parse(feed)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, startDate } = new ICAL.Event(component);
    return { uid, summary, start: startDate.toJSDate().toISOString() };
  });
}

/** Such as `2027-03-01/2027-03-02` for a whole day, or the same with times in UTC. */
export function spansIn(feed: string) {
  return new ICAL.Component(ICAL.parse(feed)).getAllSubcomponents('vevent').map((component) => {
    const { startDate, endDate } = new ICAL.Event(component);
    return `${startDate}/${endDate}`;
  });
}

export async function feedOf(person: Person) {
  const { url } = await person.send('getCalendarFeed', { memberId: person.id });
  return (await renderFeed(person.stage.run, url))!;
}
