import { readdirSync } from 'node:fs';

// Metro tries every `.ts` before any `.tsx`, and jest tries platforms first, so
// `a.ts` would hide `a.android.tsx` in the app while every screen test passed.
it('gives each platform’s file the extension of the file it stands in for', () => {
  const files = readdirSync('src', { recursive: true });
  const plain = (file) => file.replace(/\.(web|android|ios|native)\./, '.');
  expect(files.filter((file) => !files.includes(plain(file)))).toEqual([]);
});
