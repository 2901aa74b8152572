import type {WallTime} from '@/types/time';
import {asWallTime} from '@/utils/wallTime';

export type Part = string | number | undefined;

/** Null for a date that no calendar has, and for a clock that was never set. */
export function calendarTime(parts: Part[]): WallTime | null {
  const [year = 0, month = 0, day = 0, hour = 0, minute = 0, second = 0] =
    parts.map(part => Number(part ?? 0));
  const time = Date.UTC(year, month - 1, day, hour, minute, second);
  const real =
    year >= 1900 &&
    new Date(time).getUTCMonth() === month - 1 &&
    hour < 24 &&
    minute < 60 &&
    second < 60;
  return real && time !== 0 ? asWallTime(time) : null;
}

/** English, German, French, Spanish, Italian, Portuguese and Dutch, without accents. */
const MONTH_NAMES = [
  'january januar janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz maerz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
].map(names => names.split(' '));

/** 1 to 12 for a name or its first letters, and 0 for any other word. */
export function monthNamed(word: string): number {
  return (
    MONTH_NAMES.findIndex(names => names.some(name => name.startsWith(word))) +
    1
  );
}
