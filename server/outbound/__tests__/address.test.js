import assert from 'node:assert/strict';
import { it } from 'node:test';

import fc from 'fast-check';

import { checkUrl, isPublic, mayReach } from '../address.js';

// These are pure functions: nothing here opens a connection.
const NOT_PUBLIC = `0.0.0.0 10.1.2.3 100.64.0.1 127.0.0.1 127.255.0.9 169.254.1.1 172.16.0.1 172.31.255.255 192.0.0.8
  192.0.2.1 192.168.1.1 198.18.0.1 224.0.0.1 240.0.0.1 255.255.255.255 :: ::1 ::7f00:1 ::ffff:10.0.0.1 ::ffff:7f00:1
  64:ff9b::a00:1 64:ff9b:1::1 2001::1 2001:db8::1 2002:a00:1:: fc00::1 fd12::1 fe80::1 fec0::1 ff02::1`.split(/\s+/);

const codeOf = (url, allowHosts = []) => {
  try {
    return checkUrl(url, allowHosts) && 'accepted';
  } catch (error) {
    return error.code;
  }
};

it('tells public addresses from all others', () => {
  assert.deepEqual(NOT_PUBLIC.filter(isPublic), []);
  for (const address of ['11.0.0.1', '172.32.0.1', '::ffff:11.0.0.1', '2a00::1']) assert.ok(isPublic(address), address);
});

it('judges an IPv4 address the same however it is written', () =>
  fc.assert(
    fc.property(fc.oneof(fc.ipV4(), fc.constantFrom(...NOT_PUBLIC.slice(0, 15))), (address) => {
      const number = address.split('.').reduce((sum, part) => sum * 256 + Number(part), 0);
      const hosts = [address, number, `0x${number.toString(16)}`, `0${number.toString(8)}`, `[::ffff:${address}]`];
      const expected = isPublic(address) ? 'accepted' : 'address_not_allowed';
      for (const host of hosts) assert.equal(codeOf(`https://${host}/`), expected);
    }),
    { seed: 1, numRuns: 500 },
  ));

it("makes exceptions for exactly the operator's names, addresses, ports and ranges", () => {
  const allowHosts = ['NAS.example', ' 10.0.0.5:8443', '192.168.7.0/24', '[fd00::1]:22', 'fd00::2'];
  const reaches = (host, address, port = 443) => mayReach({ host, address, port }, allowHosts);
  assert.ok(reaches('nas.example', '10.9.9.9'));
  assert.ok(!reaches('other.nas.example', '10.9.9.9'));
  assert.ok(reaches('any.example', '10.0.0.5', 8443));
  assert.ok(!reaches('any.example', '10.0.0.5', 22));
  assert.ok(reaches('any.example', '::ffff:192.168.7.200'));
  assert.ok(!reaches('any.example', '192.168.8.1'));
  assert.ok(reaches('fd00::1', 'fd00::1', 22) && reaches('any.example', 'fd00:0::2'));
  assert.ok(!reaches('fd00::1', 'fd00::1'));
});

it('takes only HTTPS without a password, or HTTP to a listed host', () => {
  for (const url of [
    '',
    'example.com',
    'ftp://example.com',
    'file:///notes',
    'http://example.com',
    'https://a:b@example.com',
  ]) {
    assert.equal(codeOf(url), 'invalid_url', url);
  }
  assert.equal(codeOf('https://example.com/hook?a=1'), 'accepted');
  assert.equal(codeOf('http://nas.example:8080', ['nas.example']), 'accepted');
});
