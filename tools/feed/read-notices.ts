import { join } from 'node:path';

import { err } from 'neverthrow';
import { z } from 'zod';

import { MINUTES_PER_DAY } from '@/core/domain/minutes';
import type { Bundle } from '@/features/network/domain/bundle';
import { addDays } from '@/features/network/domain/calendar';
import {
  type ServiceNotice,
  serviceNoticeSchema,
} from '@/features/updates/domain/manifest';
import { NOTICE_EFFECTS } from '@/features/updates/domain/service-notices';

import { cityInstant } from '../build/release';
import { columnOf } from '../build/origins';
import {
  blankOr,
  type Cell,
  cell,
  idCell,
  listOf,
  oneOf,
  textCell,
} from '../tables/cells';
import { parseDate } from '../tables/parse-date';
import { parseTime } from '../tables/parse-time';
import { readTable } from '../tables/read-table';
import { TableError } from '../tables/table-error';
import { refuseRepeats } from '../tables/tables';
import { effectCause } from './effect-cause';

const effectCell = oneOf(NOTICE_EFFECTS);

/** A date, with or without a time on the city's clocks. */
function instantCell({ city }: Bundle, usualTime: number): Cell<string> {
  return cell((text) => {
    const [, day = text, clock] = /^(.+?)[T ](\S{1,2}:.*)$/.exec(text) ?? [];
    const time = clock === undefined ? usualTime : parseTime(clock);
    if (time === null) {
      return err('Write the city’s own time, like 2027-01-06 14:30');
    }
    return parseDate(day).map((date) =>
      cityInstant(
        addDays(date, Math.floor(time / MINUTES_PER_DAY)),
        time % MINUTES_PER_DAY,
        city.utcOffsetMinutes,
      ),
    );
  });
}

function idsAmong(known: readonly { id: string }[]): Cell<string[]> {
  const isKnown = (id: string): boolean => known.some((it) => it.id === id);
  return listOf(
    idCell.refine(isKnown, { error: ({ input }) => `"${input}" is unknown` }),
  );
}

/** Under a misspelt header, an effect would be published as mere text. */
const noteCell = z
  .string()
  .refine(
    (text) => !effectCell.safeParse(text).success,
    'If that is the notice’s effect, name its column effect',
  );

export function readNotices(folder: string, bundle: Bundle): ServiceNotice[] {
  const file = join(folder, 'notices.csv');
  const rows = readTable(
    file,
    z
      .object({
        id: idCell,
        text_fa: textCell,
        text_en: textCell,
        valid_from: instantCell(bundle, 0),
        valid_until: instantCell(bundle, MINUTES_PER_DAY),
        lines: idsAmong(bundle.lines),
        stations: idsAmong(bundle.stations),
        effect: blankOr(effectCell).optional(),
      })
      .catchall(noteCell),
  );
  refuseRepeats({ file, rows }, 'id');
  return rows.map((cells) => {
    const notice = serviceNoticeSchema.safeParse({
      id: cells.id,
      textFa: cells.text_fa,
      textEn: cells.text_en,
      validFrom: cells.valid_from,
      validUntil: cells.valid_until,
      lineIds: cells.lines,
      stationIds: cells.stations,
      ...(cells.effect && { effect: cells.effect }),
    });
    if (!notice.success) {
      const [{ path, message }] = notice.error.issues;
      const cause = `${columnOf(String(path[0]))}: ${message}`;
      throw new TableError(file, cells.row, cause);
    }
    const cause = effectCause(notice.data, bundle);
    if (cause) throw new TableError(file, cells.row, cause);
    return notice.data;
  });
}
