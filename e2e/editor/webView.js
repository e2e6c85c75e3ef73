import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { PHONE } from '../support/index.js';

const ORIGIN = 'http://web-view.localhost';
const BUNDLE = join(process.env.MDVAULT_NATIVE ?? join(import.meta.dirname, '../../app/build/native'), 'www.bundle');

/** An export keeps fonts among the app's assets, by hash. An installed app has them beside the page. */
const fileOf = (url) => {
  const name = new URL(url).pathname;
  return name.endsWith('.ttf') ? join(BUNDLE, '../assets', basename(name, '.ttf')) : join(BUNDLE, name);
};

/** Passes messages on in order, each some time after it was sent. `hold` stops the line until its result is called. */
const createLine = (delayMs, arrive) => {
  let tail = Promise.resolve();
  return {
    send: (message) => {
      const due = sleep(delayMs);
      tail = tail.then(() => due).then(() => arrive(message));
    },
    hold: () => {
      let release;
      const gate = new Promise((resolve) => (release = resolve));
      tail = tail.then(() => gate);
      return release;
    },
  };
};

/**
 * The page that `expo export` builds for a phone's web view, in Chromium. This stands in for Expo's native wrapper:
 * strings go up through `ReactNativeWebView.postMessage`, scripts come down, and both arrive late.
 * `actions` are the DOM component's function props, and `props` the others.
 */
export const openWebView = async (browser, { actions, delayMs, props }) => {
  const context = await browser.newContext({ hasTouch: true, isMobile: true, viewport: PHONE });
  const page = await context.newPage();
  const problems = [];
  const names = Object.keys(actions);
  let current = props;
  let methods = [];
  let bytesDown = 0;

  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text()));

  // A script that reaches a page while it is loading is lost, as it is on a phone.
  const down = createLine(delayMs, (script) => page.evaluate(script).catch(() => {}));
  const inject = (script) => {
    bytesDown += script.length;
    down.send(script);
  };
  const emit = (type, data) =>
    inject(`window.dispatchEvent(new CustomEvent('$$dom_event', ${JSON.stringify({ detail: { data, type } })}))`);

  const up = createLine(delayMs, (json) => {
    const { data, type } = JSON.parse(json);
    if (type === '$$dom_ready') emit('$$props', { names, props: current });
    if (type === '$$register_dom_imperative_handle_props') methods = data;
    if (type === '$$native_action') {
      const answer = (result) => emit('$$native_action_result', { actionId: data.actionId, result, uid: data.uid });
      Promise.resolve(actions[data.actionId](...data.args)).then(answer);
    }
  });

  await context.route(`${ORIGIN}/**`, (route) => route.fulfill({ path: fileOf(route.request().url()) }));
  await page.exposeFunction('postToApp', up.send);
  await page.addInitScript(
    (injected) => {
      window.ReactNativeWebView = { injectedObjectJson: () => injected, postMessage: (json) => window.postToApp(json) };
    },
    JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps: { names, props } }),
  );

  return {
    page,
    problems,
    bytesDown: () => bytesDown,
    close: () => context.close(),
    holdDown: down.hold,
    holdUp: up.hold,
    load: () => page.goto(`${ORIGIN}/${readdirSync(BUNDLE).find((name) => name.endsWith('.html'))}`),

    /** Calls a method of the component's ref. */
    call: (method, argument) =>
      methods.includes(method) && inject(`window._domRefProxy.${method}(${JSON.stringify(argument)})`),

    setProps: (changes) => {
      current = { ...current, ...changes };
      emit('$$props', { names, props: current });
    },
  };
};
