import { asAppLink, linkTo } from './link-to';

const SITE = 'https://guide.example/metro/';
const TRIP = '/route?from=tajrish&to=baharestan&at=08:00';

it('shares a link in the site’s folder, which opens as the app’s own', () => {
  const link = linkTo(TRIP, SITE);
  expect(link).toBe(`https://guide.example/metro${TRIP}`);
  expect(asAppLink(link, SITE)).toBe(linkTo(TRIP));
});

it.each([
  ['http://guide.example/metro/plan', 'metroguide://plan'],
  [SITE, 'metroguide://'],
  ['metroguide://station/tajrish', 'metroguide://station/tajrish'],
  ['https://guide.example/metropolis', 'https://guide.example/metropolis'],
])('takes %s as %s', (link, own) => {
  expect(asAppLink(link, SITE)).toBe(own);
});
