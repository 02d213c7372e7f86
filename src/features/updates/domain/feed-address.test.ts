import { bundleAddress, manifestAddress } from './feed-address';

const FEED = 'https://feed.example/metro/manifest.json';

it.each([
  FEED,
  'http://localhost:8000/m',
  'http://127.0.0.1/m',
  'http://[::1]/m',
])('accepts the feed %s', (address) =>
  expect(manifestAddress(address).href).toBe(address),
);

it.each([
  'http://feed.example/m',
  'http://localhost.example/m',
  'http://127.0.0.1.example/m',
  'ftp://localhost/m',
  '/manifest.json',
  'feed.example/m',
])('refuses the feed %s', (address) => {
  expect(() => manifestAddress(address)).toThrow('badAddress');
});

it('finds a relative feed on the site, and a bundle beside its manifest', () => {
  const manifest = manifestAddress('/feed/m.json', 'https://site.example/a/b');
  expect(bundleAddress('b.json', manifest).href).toBe(
    'https://site.example/feed/b.json',
  );
});

it.each([
  '//other.example/b',
  'http://feed.example/b',
  'https://feed.example:8443/b',
  'https://feed.example@other.example/b',
  'blob:https://feed.example/b',
  'data:,{}',
])('refuses the bundle %s', (address) => {
  expect(() => bundleAddress(address, new URL(FEED))).toThrow('badAddress');
});
