import { damaged } from '../errors.ts';

const DATE_TIME =
  /^(\d{4}-\d\d-\d\d)[Tt ](\d\d):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?(?:[Zz]|UTC|([+-])(\d\d):?(\d\d)?)?$/;

const quoted = (text: string): string => `"${text.trim().slice(0, 40)}"`;

/** NaN for an element that is left empty. */
export function numberOf(text: string): number {
  const value = Number(text);
  if (value) return value;
  if (value === 0 && text.trim() !== '') return 0;
  if (/^\s*(nan|null)?\s*$/i.test(text)) return NaN;
  throw damaged('file', `${quoted(text)} is not a number such as 12.5.`);
}

/** Reads a file's times. One with no zone is UTC, as both formats define. */
export class TimeReader {
  /** The offset of the latest time read, if it gave one. */
  offsetS: number | null = null;
  private date = '';
  private dateS = NaN;

  /** Whole Unix seconds; NaN for an element that is left empty. */
  secondsOf(text: string): number {
    const trimmed = text.trim();
    if (trimmed === '') return NaN;
    const [, date, hour, minute, second = 0, sign, zoneHours, zoneMinutes = 0] =
      DATE_TIME.exec(trimmed) ?? [];
    if (date !== this.date) {
      this.date = date;
      this.dateS = Date.parse(date) / 1000;
    }
    if (Number.isNaN(this.dateS)) {
      throw damaged('file', `${quoted(text)} is not a time such as 2026-06-08T09:30:00Z.`);
    }
    this.offsetS = sign ? Number(`${sign}1`) * (+zoneHours * 3600 + +zoneMinutes * 60) : null;
    return this.dateS + +hour * 3600 + +minute * 60 + +second - (this.offsetS ?? 0);
  }
}
