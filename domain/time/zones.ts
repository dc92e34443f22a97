import { DateTime, IANAZone } from 'luxon';
import { addDays, type Day } from './days';

/** A wall-clock time, such as `18:00`. Times compare correctly as text. */
export type Time = string;

/** Renamed zones. Some phones know only the new name, and some only the old. */
const SAME_ZONES = [
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['UTC', 'Etc/UTC', 'GMT'],
];

function zoneNamed(name: string): IANAZone {
  const names = SAME_ZONES.find((same) => same.includes(name)) ?? [];
  return IANAZone.create(names.find((one) => IANAZone.create(one).isValid) ?? name);
}

export function isTimeZone(name: string): boolean {
  return name.length < 64 && zoneNamed(name).isValid;
}

/** ISO text, as it has the same digits and calendar whatever the phone's locale. */
function wallClock(instant: Date, timeZone: string): string {
  const text = DateTime.fromJSDate(instant, { zone: zoneNamed(timeZone) }).toISO();
  if (text === null) throw new RangeError(`Unknown time zone: ${timeZone}`);
  return text;
}

export function dayAt(instant: Date, timeZone: string): Day {
  return wallClock(instant, timeZone).slice(0, 10);
}

export function timeAt(instant: Date, timeZone: string): Time {
  return wallClock(instant, timeZone).slice(11, 16);
}

/** Each takes several slow calls to Intl, and a plan asks for the same ones for every assignee. */
const recentInstants = new Map<string, number>();
const INSTANTS_KEPT = 5000;

function firstReading(wallTime: string, zone: IANAZone): number {
  const readings = DateTime.fromISO(wallTime, { zone }).getPossibleOffsets();
  return Math.min(...readings.map((reading) => reading.toMillis()));
}

/** A time that a clock change skips moves forward by the gap. One that it repeats is the first. */
export function instantOf(day: Day, time: Time, timeZone: string): Date {
  const zone = zoneNamed(timeZone);
  const key = `${day} ${time} ${zone.name}`;
  const instant = recentInstants.get(key) ?? firstReading(`${day}T${time}`, zone);
  if (recentInstants.size >= INSTANTS_KEPT) recentInstants.clear();
  recentInstants.set(key, instant);
  return new Date(instant);
}

export function startOfDay(day: Day, timeZone: string): Date {
  return instantOf(day, '00:00', timeZone);
}

/** The first instant that is no longer on that day. */
export function endOfDay(day: Day, timeZone: string): Date {
  return startOfDay(addDays(day, 1), timeZone);
}
