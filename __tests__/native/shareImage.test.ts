import {Platform} from 'react-native';
import Share from 'react-native-share';
import {shareImage} from '../../src/services/native/shareImage';

jest.mock('react-native-share', () => ({open: jest.fn()}));

const PNG_DATA_URI = 'data:image/png;base64,AAAA';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'AAPL.png'],
  ['android', 'AAPL'],
])(
  'on %s, passes the file name %s so that the file has one extension',
  async (platform, filename) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await shareImage(PNG_DATA_URI, 'AAPL.png');

    expect(Share.open).toHaveBeenLastCalledWith(
      expect.objectContaining({url: PNG_DATA_URI, filename}),
    );
  },
);

test('rejects when the share sheet fails to open', async () => {
  Share.open.mockRejectedValueOnce(new Error('no activity'));

  await expect(shareImage(PNG_DATA_URI, 'AAPL.png')).rejects.toThrow(
    'no activity',
  );
});
