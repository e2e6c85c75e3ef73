import { syncNewsOf } from '../syncNews';

const newsFor = ({ conflicts = [], vault, ...status }) =>
  syncNewsOf({
    conflicts,
    status: { online: true, queued: 0, refused: 0, ...status },
    vaults: [{ name: 'Notes', state: 'synced', ...vault }],
  })?.text;

test('an ordinary save raises no banner', () => {
  expect(newsFor({ queued: 1 })).toBeUndefined();
});

test.each([
  [{ online: false, queued: 1 }, 'Offline · 1 queued change'],
  [{ online: false, queued: 2, storageError: { message: 'Storage is full.' } }, 'Storage is full.'],
  [{ error: { message: 'Busy' }, queued: 2 }, 'The server is having trouble · 2 queued changes'],
  [{ conflicts: [{}], refused: 1 }, '1 change refused'],
  [{ conflicts: [{}, {}] }, '2 conflicts to review'],
  [{ vault: { progress: { done: 5, total: 20 }, state: 'downloading' } }, 'Downloading 5 of 20'],
  [{ online: false, vault: { state: 'lost' } }, 'The server has lost changes to “Notes”. This device still has them.'],
])('the banner says the most pressing thing about %j', (situation, text) => {
  expect(newsFor(situation)).toBe(text);
});
