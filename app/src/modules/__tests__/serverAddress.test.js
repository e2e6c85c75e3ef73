import { serverAddressOf } from '../serverAddress';

test.each([
  ['notes.example.com', 'https://notes.example.com'],
  [' HTTPS://Notes.Example.com:8443/ ', 'https://notes.example.com:8443'],
  ['https://example.com/vault/app/settings?x=1', 'https://example.com/vault'],
  ['https://example.com/apple', 'https://example.com/apple'],
  ['http://localhost:4321', 'http://localhost:4321'],
  ['http://127.0.0.1:4321/app/', 'http://127.0.0.1:4321'],
])('"%s" is the server %s', (typed, address) => {
  expect(serverAddressOf(typed)).toBe(address);
});

test.each([
  'http://notes.example.com',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'ftp://localhost',
])('%s is refused as unencrypted', (typed) => {
  expect(() => serverAddressOf(typed)).toThrow('https://');
});

test.each(['', 'my server', 'https://', 'owner@example.com'])('"%s" is not an address', (typed) => {
  expect(() => serverAddressOf(typed)).toThrow('Enter your server’s address');
});
