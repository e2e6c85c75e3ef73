import { indexingOf, problemOf } from '../modules/news';

test('when the device cannot store its index, the cause is shown in place of progress that would never end', () => {
  const facts = { device: { error: new Error('Storage is full.'), pending: 40 }, summary: { noteCount: 100 } };

  expect(problemOf(facts).text).toBe('40 notes cannot be searched yet. Storage is full.');
  expect(indexingOf(facts)).toBeUndefined();
});

test('a download’s progress comes before that of the index', () => {
  const device = { pending: 40 };

  expect(indexingOf({ device, summary: { noteCount: 100 } })).toMatchObject({ done: 60, total: 100 });
  expect(indexingOf({ device, summary: { noteCount: 100, progress: { done: 100, total: 900 } } }).text).toBe(
    'Downloading 100 of 900',
  );
});
