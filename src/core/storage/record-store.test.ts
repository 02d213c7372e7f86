import * as fc from 'fast-check';

import { isText } from '../domain/record-kind';
import { createRecordStore } from './record-store';
import { memoryStorage } from './testing/memory-storage';

const kind = {
  name: 'notes',
  format: 1,
  fields: { id: isText, text: isText },
  keyOf: ({ id }) => id,
};
const note = (id, text = 'x') => ({ id, text });
const stored = (record, format = 1) => JSON.stringify({ format, record });
const open = (storage) => createRecordStore(storage, kind);
const put = (store, item) => store.change(item.id, () => item);
const idsIn = ({ items }) => items.map(({ id }) => id).sort();

const UNREADABLE = [
  ['cut short', '{"format":1,"rec'],
  ['empty', ''],
  ['null', 'null'],
  ['of the wrong shape', stored({ id: 'b', text: 7 })],
  ['under the wrong key', stored(note('c'))],
  ['of a newer format', stored(note('b'), 2)],
];

describe.each(UNREADABLE)('a record that is %s', (_, text) => {
  const damaged = () =>
    memoryStorage({ 'notes/a': stored(note('a')), 'notes/b': text });

  it('costs no other, and is left alone', async () => {
    const storage = damaged();
    const store = open(storage);
    expect(await store.load()).toEqual({ status: 'ready', items: [note('a')] });
    await put(store, note('z'));
    await store.change('b', () => undefined);
    expect(storage.items.get('notes/b')).toBe(text);
  });

  it('is set aside before its key is used again', async () => {
    const storage = damaged();
    storage.items.set('set-aside/notes/b/1', 'an earlier one');
    await put(open(storage), note('b'));
    expect(storage.items.get('set-aside/notes/b/1')).toBe('an earlier one');
    expect(storage.items.get('set-aside/notes/b/2')).toBe(text);
    expect(idsIn(await open(storage).load())).toEqual(['a', 'b']);
  });
});

it('does not overwrite what it could not set aside, or could not read', async () => {
  const storage = memoryStorage({ 'notes/b': '{' });
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  expect((await put(open(storage), note('b'))).error).toBe('writeFailed');
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('Busy'));
  expect((await put(open(storage), note('b'))).error).toBe('writeFailed');
  expect([...storage.items]).toEqual([['notes/b', '{']]);
});

it('tells a failed read from an empty list, and keeps what it can read', async () => {
  const storage = memoryStorage({
    'notes/a': stored(note('a')),
    'notes/b': stored(note('b')),
  });
  const store = open(storage);
  const getAllKeys = jest.spyOn(storage, 'getAllKeys');
  getAllKeys.mockRejectedValueOnce(new Error());
  expect(await store.load()).toEqual({ status: 'failed', items: [] });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error());
  expect(await store.load()).toEqual({ status: 'failed', items: [note('b')] });
  expect(idsIn(await store.load())).toEqual(['a', 'b']);
  getAllKeys.mockRejectedValueOnce(new Error());
  expect(idsIn(await store.load())).toEqual(['a', 'b']);
});

it('shows nothing that it failed to write, and writes on afterwards', async () => {
  const storage = memoryStorage();
  const store = open(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  await Promise.all([put(store, note('a')), put(store, note('b'))]);
  expect(idsIn(store.snapshot())).toEqual(['b']);
});

it("keeps another tab's records, and edits what that tab wrote", async () => {
  const storage = memoryStorage();
  const [one, two] = [open(storage), open(storage)];
  await Promise.all([one.load(), two.load()]);
  await Promise.all([put(one, note('a', 'one')), put(two, note('b'))]);
  await two.change('a', ({ text }) => note('a', `${text} two`));
  expect((await one.load()).items).toEqual([note('a', 'one two'), note('b')]);
});

it('keeps quick writes in order, even before the first read has finished', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.boolean())),
      async (scheduler, steps) => {
        const storage = memoryStorage({ 'notes/a': stored(note('a')) });
        const slow =
          (method) =>
          (...args) =>
            scheduler
              .schedule(Promise.resolve())
              .then(() => storage[method](...args));
        const store = open(new Proxy({}, { get: (_, method) => slow(method) }));
        const expected = new Map([['a', note('a')]]);
        const pending = [store.load()];
        for (const [id, isDelete] of steps) {
          const edit = (old) =>
            isDelete ? undefined : note(id, `${old?.text ?? ''}x`);
          expected.set(id, edit(expected.get(id)));
          pending.push(store.change(id, edit));
        }
        await scheduler.waitFor(Promise.all(pending));
        const all = new Set([...expected.values()].filter(Boolean));
        expect(new Set(store.snapshot().items)).toEqual(all);
        expect(new Set((await open(storage).load()).items)).toEqual(all);
      },
    ),
    { seed: 1, numRuns: 50 },
  ));
