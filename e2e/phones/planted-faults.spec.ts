import { BUILDS } from './support/builds';
import { expect, linkTo, test } from './support/test';

const REPORTS = {
  exception: /Planted[^]*planted-faults\/places\.tsx:\d+/,
  rejection: /Planted[^]*planted-faults\/places\.tsx:\d+/,
  warning: /^Planted$/,
  builtIn: /toSorted is not a function/,
  worklet: /Tried to synchronously call a (non-worklet|Remote) function/i,
  noSize: /"Planted" has no size/,
  offScreen: /"Planted" is cut off/,
  clipped: /"Planted" is cut off/,
  covered: /A touch on "Planted" lands on "Lid"/,
  brokenWord: /"Planted" breaks in the middle of a word/,
};

async function pressPlanted(launch, fault) {
  const link = linkTo(`/places?fault=${fault}`);
  const phone = await launch({ build: BUILDS.faulty, link });
  await phone.press({ label: 'Planted' });
}

test('the host passes the screen when no fault is planted', ({ launch }) =>
  expect(pressPlanted(launch, 'none')).resolves.toBeUndefined());

for (const [fault, report] of Object.entries(REPORTS)) {
  test(`the host catches a planted fault: ${fault}`, ({ launch }) =>
    expect(pressPlanted(launch, fault)).rejects.toThrow(report));
}
