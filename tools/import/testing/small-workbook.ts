import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { utils, write } from '@e965/xlsx';

import { scratchFolder } from '../../tables/testing/small-tables';

/** A time as the workbooks' sums leave it: a hair short of the minute. */
export const at = (hours: number, minutes: number) =>
  (hours * 60 + minutes) / 1440 - 1e-9;

/** Line 1 eastwards, with the operator's habits of layout and spelling. */
export const eastward = (title = 'روزهاي شنبه تا پنج شنبه') => [
  ['جمعه ها و روزهاي تعطيل ميرداماد به شهر ري تابستان 82'],
  [title, null, null, null, null, null, null, null, at(0, 15)],
  [null, 'هدوي', 'اعزام از ماموت', at(0, 3), 'مركزي (ره)', 'شهيد كلاهدوز'],
  [null, 'هدوي EXP'],
  [1, 10, at(6, 0), null, at(6, 3), at(6, 7), null, null, at(0, 12)],
  [2, 'EXP', at(7, 0), null, null, at(7, 5)],
  [3, '10', '', null, '۲۳:۵۸', at(0, 2)],
];

export const westward = () => [
  ['هدوي', 'شهيدكلاهدوز', 'ميدان\u200cقديم', 'غـربي'],
  [10, at(6, 10), at(6, 14), at(6, 17)],
];

/** Every day type in both directions. A sheet set to null is left out. */
export function smallWorkbook(
  changes = {},
  bookType = 'xls',
  savedOn = '',
  edit = (_book) => {},
) {
  const sheets = {
    راهنما: [['A cover with no trains']],
    'ماموت - عادي': eastward(),
    // The title is another sheet's, as in the operator's Friday sheets of line 1.
    'ماموت جمعه': eastward().slice(0, 5),
    كلاهدوز: westward(),
    ...changes,
  };
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    if (rows) utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  edit(book);
  if (savedOn) book.Props = { ModifiedDate: new Date(savedOn) };
  const file = join(scratchFolder(), `any name.${bookType}`);
  writeFileSync(file, write(book, { type: 'buffer', bookType }));
  return file;
}
