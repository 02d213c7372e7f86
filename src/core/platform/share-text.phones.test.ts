import { err, ok } from 'neverthrow';

import { linkTo } from './link-to';
import { shareText } from './share-text';

const mockSheet = jest.fn();
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  __esModule: true,
  default: { share: async (content) => mockSheet(content) },
}));
jest.mock(
  'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager',
  () => ({
    __esModule: true,
    default: {
      showShareActionSheetWithOptions(content, fail, close) {
        try {
          close(mockSheet(content) !== 'dismissed');
        } catch (error) {
          fail(error);
        }
      },
    },
  }),
);

const TRIP = '/route?from=tajrish&to=karaj';

it('hands the sheet the text as it is, with the link inside it', async () => {
  const message = `تجریش به کرج\n${linkTo(TRIP)}`;
  expect(await shareText(message)).toEqual(ok('offered'));
  // Android's sheet takes no `url`, and some iOS targets would drop the text for it.
  expect(mockSheet.mock.lastCall[0]).toEqual({ message });
});

it('takes a closed sheet for no failure, and a broken one for one', async () => {
  mockSheet.mockReturnValueOnce('dismissed');
  expect(await shareText('a')).toEqual(ok('offered'));
  mockSheet.mockImplementationOnce(() => {
    throw new Error('Failed to open share dialog');
  });
  expect(await shareText('a')).toEqual(err('failed'));
});

it('links to the site if the build names one, and else to the app', () => {
  expect(linkTo(TRIP)).toBe(`metroguide:/${TRIP}`);
  expect(linkTo(TRIP, 'https://metro.example/')).toBe(
    `https://metro.example${TRIP}`,
  );
});
