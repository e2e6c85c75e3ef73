import { nameFromText } from '../modules/naming';

test.each([
  ['# Seed order\n\nKale', 'Seed order'],
  ['---\ntags: [a]\n---\n\n- [ ] Call **Ana** re: [[Soil]] #todo', 'Call Ana re Soil'],
  ['Read [the guide](https://example.com/a).', 'Read the guide'],
  ['../../up/and\\out?', 'up and out'],
  ['春の種まき\r\n二行目', '春の種まき'],
  [`${'word '.repeat(11)}unfinished`, 'word '.repeat(11).trim()],
  ['#idea', ''],
  ['---', ''],
  [' \n', ''],
])('%j is named %j', (body, name) => expect(nameFromText(body)).toBe(name));
