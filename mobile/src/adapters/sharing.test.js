import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const shareReceipt = (content) =>
  sharing.shareFile({ name: 'receipt.pdf', content, mimeType: 'application/pdf' });

test('a file is shared by a local URI that holds its content', async () => {
  await shareReceipt(Uint8Array.of(1, 2, 3));

  const [uri, options] = Sharing.shareAsync.mock.lastCall;
  expect([uri, options.mimeType]).toEqual([
    expect.stringMatching(/^file:.*\/receipt\.pdf$/),
    'application/pdf',
  ]);
  expect([...new File(uri).bytesSync()]).toEqual([1, 2, 3]);
});

test('sharing the same name again replaces the file', async () => {
  await shareReceipt(Uint8Array.of(1, 2, 3));

  await shareReceipt(Uint8Array.of(4));

  expect([...new File(Sharing.shareAsync.mock.lastCall[0]).bytesSync()]).toEqual([4]);
});

test('text goes to the share sheet as a message', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await sharing.shareText('Join my ride');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'Join my ride' });
});
