import assert from 'node:assert/strict';
import { posix, win32 } from 'node:path';
import { test } from 'node:test';

import {
  ancestorsOf,
  byteLength,
  checkNotePath,
  checkPath,
  conflictPath,
  folderOf,
  foldName,
  isClutter,
  isInside,
  isNotePath,
  joinPath,
  LIMITS,
  nameOf,
  numberedPath,
  stemOf,
} from '../index.js';
import { anyText, forAll, textFrom } from './support.js';

test('a path is returned as it is spelt', () => {
  for (const path of ['a.md', 'Cafe\u0301/50% & #1?.MD', '🌻/Q: why.md', '.config/a..b.md'])
    assert.equal(checkNotePath(path), path);
});

test('a bad path is refused with its cause', () => {
  const causes = [
    ['', /empty/],
    ['../a', /leave/],
    ['a/./b', /leave/],
    ['/a', /inside the vault/],
    ['C:/a', /drive letter/],
    ['a\\b', /backslash/],
    ['a//b', /needs a name/],
    ['a/', /needs a name/],
    ['a\nb', /control/],
    ['a\ud800', /broken/],
    ['é'.repeat(513), /1024 bytes/],
    [`${'a/'.repeat(64)}a`, /64 levels/],
  ];
  for (const [path, message] of causes) assert.throws(() => checkPath(path), { status: 400, message });
  assert.throws(() => checkNotePath('a.txt'), { message: /ends in ".md"/ });
  assert.throws(() => checkNotePath('._a.md'), { message: /temporary file/ });
});

test('a path just within the limits is taken', () => {
  for (const path of ['é'.repeat(512), `${'a/'.repeat(63)}a`]) assert.equal(checkPath(path), path);
});

test('what file managers and editors leave behind is clutter, and never a note', () => {
  const clutter = ['.DS_Store', 'a/._b.md', '__MACOSX/a/b.md', 'a/Thumbs.db', '.b.md.swp', 'b.md~', '.#b.md', '~$b.md'];
  assert.deepEqual(
    clutter.filter((path) => !isClutter(path) || isNotePath(path)),
    [],
  );
  assert.deepEqual(['a.png', '.obsidian/app.json', '#1 idea.md', '~draft.md'].filter(isClutter), []);
});

test('letter case and Unicode form fold together, but accents do not', () => {
  assert.equal(foldName('CAFE\u0301'), foldName('café'));
  assert.equal(foldName('ΟΔΟΣ.md'), foldName('οδος.md'));
  assert.notEqual(foldName('cafe'), foldName('café'));
});

test('a path comes apart into folders, name and stem', () => {
  assert.deepEqual(
    [folderOf, nameOf, stemOf, ancestorsOf].map((part) => part('a/b/v1.2.md')),
    ['a/b', 'v1.2.md', 'v1.2', ['a', 'a/b']],
  );
  assert.deepEqual(
    [isInside('A/b', 'a'), isInside('ab/c', 'a'), isInside('a', 'a'), isInside('a', '')],
    [true, false, false, true],
  );
});

test('conflict copies and namesakes are numbered, within the length limit', () => {
  assert.deepEqual([conflictPath('a/b.md'), conflictPath('b.md', 2)], ['a/b (conflict).md', 'b (conflict 2).md']);
  assert.deepEqual([numberedPath('b.md', 1), numberedPath('v1.0/b', 3)], ['b.md', 'v1.0/b 3']);
  assert.ok(byteLength(checkNotePath(conflictPath(`${'😀'.repeat(255)}.md`))) <= LIMITS.pathBytes);
});

test('no accepted path leaves its folder, on any system', () =>
  forAll(textFrom(['a', 'É', '.', '..', '/', '/', '\\', ' ', 'C:', '\0', '%2e', '.md'], 8), (path) => {
    try {
      checkPath(path);
    } catch (error) {
      return error.code === 'invalid_path';
    }
    assert.equal(joinPath(folderOf(path), nameOf(path)), path);
    return posix.join('/vault', path) === `/vault/${path}` && win32.join('D:\\vault', path).startsWith('D:\\vault\\');
  }));

test('folding ignores Unicode form, and folding again changes nothing', () =>
  forAll(anyText, (text) => {
    assert.equal(foldName(text.normalize('NFD')), foldName(text));
    assert.equal(foldName(foldName(text)), foldName(text));
  }));
