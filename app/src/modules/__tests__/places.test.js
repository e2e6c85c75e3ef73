import { appPathOf, settledPlace } from '../places';

test.each([
  ['', '/'],
  ['mdvault://', '/'],
  ['mdvault://vaults/7/notes/9', '/vaults/7/notes/9'],
  ['https://notes.example.com/app/', '/'],
  ['/app/vaults/7?tag=a', '/vaults/7?tag=a'],
  ['https://notes.example.com/shared/abc_-9', '/shared/abc_-9?server=https%3A%2F%2Fnotes.example.com'],
  ['https://example.com:8443/vault/@fern/', '/profile/fern?server=https%3A%2F%2Fexample.com%3A8443%2Fvault'],
  ['https://example.com/@fern/1-2', '/profile/fern?docId=1-2&server=https%3A%2F%2Fexample.com'],
  ['https://notes.example.com/app/shared/abc?server=x', '/shared/abc?server=x'],
])('the link "%s" opens %s', (link, path) => {
  expect(appPathOf(link, '/app')).toBe(path);
  expect(appPathOf(path)).toBe(path);
});

test('a remembered place has no open sheet, and does not raise the keyboard again', () => {
  const routes = [
    { key: 'a', name: 'Vaults' },
    { key: 'b', name: 'Editor', params: { focus: true, noteId: '9', vaultId: '7' } },
    { key: 'c', name: 'Menu', params: { question: 1 } },
  ];

  expect(settledPlace({ index: 2, routes })).toEqual({
    index: 1,
    routes: [
      { name: 'Vaults', params: {} },
      { name: 'Editor', params: { noteId: '9', vaultId: '7' } },
    ],
  });
});
