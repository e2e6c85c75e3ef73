import assert from 'node:assert/strict';
import { test } from 'node:test';

import { networkOf } from '../../accounts/network.js';
import { readSettings } from '../../settings.js';
import { transportRule } from '../transport.js';

// Nothing here listens or connects: the rules are pure functions.
const TLS = { MDVAULT_TLS_CERT: 'cert.pem', MDVAULT_TLS_KEY: 'key.pem' };
const PUBLIC = { MDVAULT_PUBLIC_URL: 'https://vault.example.com' };
const REMOTE_PROXY = { ...PUBLIC, MDVAULT_HOST: '0.0.0.0', MDVAULT_PROXY: '192.0.2.0/28, 2001:db8::1' };

test('who can reach the server decides its host, sign-up and plans', () => {
  for (const [env, expected] of [
    [{}, ['127.0.0.1', 'local', 'self']],
    [{ MDVAULT_SIGNUP: 'open', MDVAULT_HOST: '' }, ['127.0.0.1', 'open', 'self']],
    [{ ...TLS, MDVAULT_HOST: '::1' }, ['::1', 'local', 'self']],
    [TLS, ['0.0.0.0', 'invite', 'self']],
    [PUBLIC, ['127.0.0.1', 'invite', 'self']],
    [REMOTE_PROXY, ['0.0.0.0', 'invite', 'self']],
    [{ ...PUBLIC, MDVAULT_SIGNUP: 'open' }, ['127.0.0.1', 'open', 'operator']],
    [{ ...PUBLIC, MDVAULT_SIGNUP: 'open', MDVAULT_PLANS: 'self' }, ['127.0.0.1', 'open', 'self']],
  ]) {
    const { host, signUp, plans } = readSettings(env);
    assert.deepEqual([host, signUp, plans], expected, JSON.stringify(env));
  }
});

test('plain HTTP beyond this machine does not start', () => {
  for (const MDVAULT_HOST of ['0.0.0.0', '::', '192.0.2.1']) {
    assert.throws(() => readSettings({ MDVAULT_HOST }), /MDVAULT_HOST .* MDVAULT_TLS_CERT .* MDVAULT_PROXY/);
    assert.throws(() => readSettings({ ...PUBLIC, MDVAULT_HOST }), /MDVAULT_HOST/);
  }
});

test('a wrong setting is named, and its value is not quoted', () => {
  for (const [variable, value] of [
    ['MDVAULT_PORT', '70000'],
    ['MDVAULT_PORT', '1e3'],
    ['MDVAULT_SIGNUP', 'anyone'],
    ['MDVAULT_DATABASE_URL', 'mysql://vault:hidden@127.0.0.1/vault'],
    ['MDVAULT_PUBLIC_URL', 'http://notes.example.com'],
    ['MDVAULT_PUBLIC_URL', 'notes.example.com'],
    ['MDVAULT_PUBLIC_URL', 'https://user:hidden@vault.example.com'],
    ['MDVAULT_PUBLIC_URL', 'https://vault.example.com/?a=b'],
    ['MDVAULT_PROXY', '192.0.2.0/33'],
    ['MDVAULT_PROXY', '192.0.2.1'],
    ['MDVAULT_TLS_CERT', 'alone.pem'],
    ['MDVAULT_OIDC_ISSUER', 'http://login.example.com'],
    ['MDVAULT_OIDC_ISSUER', 'https://login.example.com'],
    ['MDVAULT_SECRET_KEY', 'hidden'],
  ]) {
    const names = ({ message }) => message.startsWith(`${variable} `) && !message.includes(value);
    assert.throws(() => readSettings({ [variable]: value }), names, `${variable}=${value}`);
  }
});

test('only what travelled encrypted, or never left the machine, is served', () => {
  for (const [env, request, code] of [
    [{}, { peer: '127.0.0.1', hostname: 'localhost' }],
    [{}, { peer: '::ffff:127.0.0.1', hostname: '[::1]' }],
    [{}, { peer: '127.0.0.1', hostname: 'rebound.example.com' }, 'unknown_host'],
    [{}, { peer: '127.0.0.1', hostname: '127.0.0.1.example.com' }, 'unknown_host'],
    [TLS, { peer: '198.51.100.7', forwardedProto: 'http' }],
    [PUBLIC, { peer: '127.0.0.1', hostname: 'vault.example.com', forwardedProto: 'https' }],
    [PUBLIC, { peer: '127.0.0.1', forwardedProto: 'https, http' }, 'https_required'],
    [REMOTE_PROXY, { peer: '::ffff:192.0.2.5', forwardedProto: 'https' }],
    [REMOTE_PROXY, { peer: '2001:db8::1', forwardedProto: 'https' }],
    [REMOTE_PROXY, { peer: '192.0.2.5', forwardedProto: 'http' }, 'https_required'],
    [REMOTE_PROXY, { peer: '192.0.2.99', forwardedProto: 'https' }, 'https_required'],
    [REMOTE_PROXY, { peer: undefined }, 'https_required'],
  ]) {
    assert.equal(transportRule(readSettings(env))(request)?.code, code, JSON.stringify(request));
  }
});

test('limits count an IPv6 network as one client, and each IPv4 address apart', () => {
  assert.equal(networkOf('2001:db8::1'), networkOf('2001:db8::ffff:2'));
  assert.notEqual(networkOf('2001:db8::1'), networkOf('2001:db8:0:1::1'));
  assert.notEqual(networkOf('::ffff:192.0.2.1'), networkOf('::ffff:192.0.2.2'));
});
