import assert from 'node:assert/strict';
import { hash, randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';

import { generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import { CLIENT_ID, startIssuer } from './issuer.js';
import { PASSWORD, startServer } from '../../__tests__/harness.js';
import { createInvite } from '../admission.js';

let issuer;
let server;
before(async () => {
  issuer = await startIssuer();
  server = await startServer(issuer.env);
});
after(() => Promise.all([server.close(), issuer.close()]));

/** The code flow with PKCE, as the app runs it. */
const visitProvider = async (login) => {
  const [nonce, verifier] = [randomUUID(), randomUUID() + randomUUID()];
  const client = { client_id: CLIENT_ID, redirect_uri: issuer.redirectUris[0] };
  const query = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: 'openid email',
    nonce: hash('sha256', nonce),
    code_challenge: hash('sha256', verifier, 'base64url'),
    code_challenge_method: 'S256',
  });
  const cookies = [];
  const follow = async (address, init) => {
    const response = await fetch(address, { ...init, redirect: 'manual', headers: { cookie: cookies.join('; ') } });
    cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
    return new URL(response.headers.get('location'), issuer.url);
  };
  const form = await follow(`${issuer.url}/auth?${query}`);
  const back = await follow(await follow(form, { method: 'POST', body: new URLSearchParams({ login }) }));
  const grant = { grant_type: 'authorization_code', code: back.searchParams.get('code'), code_verifier: verifier };
  const body = new URLSearchParams({ ...client, ...grant });
  const tokens = await (await fetch(`${issuer.url}/token`, { method: 'POST', body })).json();
  return { idToken: tokens.id_token, accessToken: tokens.access_token, nonce };
};

const claimsFor = (nonce) => {
  const iat = Math.floor(Date.now() / 1000);
  const sub = randomUUID();
  const who = { sub, email: `${sub}@example.com` };
  return { ...who, iss: issuer.url, aud: CLIENT_ID, iat, exp: iat + 300, nonce: hash('sha256', nonce) };
};

/** A token that is right in all but `changes`. */
const tokenWith = async (changes, key = issuer.privateKey) => {
  const nonce = randomUUID();
  const token = new SignJWT({ ...claimsFor(nonce), ...changes }).setProtectedHeader({ alg: 'RS256' });
  return { idToken: await token.sign(key), nonce };
};

const signIn = (body, on = server) => on.call('POST', '/auth/provider', body);

test('the health check names the provider', async () => {
  const { body } = await server.call('GET', '/health');
  assert.deepEqual(body.provider, { name: 'Company login', issuer: issuer.url, clientId: CLIENT_ID });
});

test('the first sign-in makes an account, and the next finds it', async () => {
  const first = await signIn(await visitProvider('reader'));
  assert.equal(first.body.user.email, 'reader@example.com');
  assert.equal(first.body.user.hasPassword, false);
  await server.as(first.body.accessToken).addVault();
  assert.equal((await signIn(await visitProvider('reader'))).body.user.id, first.body.user.id);
});

test('a token that is wrong in any one way is refused', async () => {
  assert.equal((await signIn(await tokenWith({}))).status, 200);
  const now = Math.floor(Date.now() / 1000);
  const nonce = randomUUID();
  const wrong = {
    issuer: await tokenWith({ iss: `${issuer.url}/other` }),
    audience: await tokenWith({ aud: 'another-app' }),
    party: await tokenWith({ aud: [CLIENT_ID, 'another-app'], azp: 'another-app' }),
    nonce: await tokenWith({ nonce: hash('sha256', 'another') }),
    'no nonce': await tokenWith({ nonce: undefined }),
    expiry: await tokenWith({ exp: now - 120 }),
    'no expiry': await tokenWith({ exp: undefined }),
    age: await tokenWith({ iat: now - 3600 }),
    key: await tokenWith({}, (await generateKeyPair('RS256')).privateKey),
    unsigned: { idToken: new UnsecuredJWT(claimsFor(nonce)).encode(), nonce },
    garbage: { idToken: 'not a token', nonce },
    'no e-mail': await tokenWith({ email: undefined }),
    'unverified e-mail': await tokenWith({ email_verified: false }),
    "another's access token": {
      ...(await visitProvider('one')),
      accessToken: (await visitProvider('two')).accessToken,
    },
  };
  for (const [fault, body] of Object.entries(wrong)) {
    const answer = await signIn(body);
    assert.deepEqual([answer.status, answer.body.code], [401, 'provider_refused'], fault);
  }
});

test('a token signs in once', async () => {
  const token = await tokenWith({});
  assert.equal((await signIn(token)).status, 200);
  assert.match((await signIn(token)).body.message, /used already/);
});

test('an e-mail never leads to an existing account', async () => {
  const { email } = await server.signUp();
  assert.equal((await signIn(await tokenWith({ email }))).body.code, 'email_taken');
});

test('a new account needs an invite where sign-up does, and a known one does not', async (t) => {
  const closed = await startServer({ ...issuer.env, MDVAULT_SIGNUP: 'invite' });
  t.after(closed.close);
  const token = await visitProvider('guest');
  assert.equal((await signIn(token, closed)).body.code, 'invite_required');
  const { code } = await createInvite(closed.app.db, closed.app.timestamp(60_000));
  assert.equal((await signIn({ ...token, inviteCode: code }, closed)).status, 200);
  assert.equal((await signIn(await visitProvider('guest'), closed)).status, 200);
});

test('an account without a password makes grave changes only just after signing in', async (t) => {
  const own = await startServer(issuer.env);
  t.after(own.close);
  const enter = async (login) => own.as((await signIn(await visitProvider(login), own)).body.accessToken);
  const [early, late] = [await enter('early'), await enter('late')];
  assert.equal((await early.ok('PUT', '/account/password', { newPassword: PASSWORD })).hasPassword, true);
  await own.signIn('early@example.com');

  own.travel(11 * 60_000);
  assert.equal((await late.call('DELETE', '/account', {})).body.code, 'recent_sign_in_required');
  own.travel(-11 * 60_000);
  await late.ok('DELETE', '/account', {});
});

test('a provider that is down or absent is named as the cause', async (t) => {
  const stopped = await startIssuer();
  await stopped.close();
  const [down, none] = await Promise.all([startServer(stopped.env), startServer()]);
  t.after(() => Promise.all([down.close(), none.close()]));
  assert.equal((await signIn(await tokenWith({}), down)).body.code, 'provider_unreachable');
  assert.equal((await signIn(await tokenWith({}), none)).body.code, 'no_provider');
  assert.equal((await none.call('GET', '/health')).body.provider, null);
});
