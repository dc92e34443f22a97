import ICAL from 'ical.js';

/** Reads a feed with a parser that shares no code with the writer. */
export function eventsIn(feed: string) {
  return new ICAL.Component(ICAL.parse(feed)).getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, startDate } = new ICAL.Event(component);
    return { uid, summary, start: startDate.toJSDate().toISOString() };
  });
}
