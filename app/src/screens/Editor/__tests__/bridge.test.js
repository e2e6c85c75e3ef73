import fc from 'fast-check';

import { createPage } from './support';
import { createHost } from '../modules/host';

/** A host and a page whose messages wait in two queues until the test lets them through. */
const createBridge = (body) => {
  const [up, down] = [[], []];
  const bridge = {
    host: createHost({ body, deliver: (message) => down.push(message), onEdit: () => {} }),
    passUp: () => up.length > 0 && (bridge.host.receive(up.shift()), true),
    passDown: () => down.length > 0 && (bridge.page.deliver(down.shift()), true),
    settle: () => {
      while (bridge.passUp() || bridge.passDown());
    },
    reload: () => {
      bridge.page = createPage((message) => up.push(message));
      bridge.page.greet();
    },
  };
  bridge.reload();
  bridge.settle();
  return bridge;
};

describe('the bridge to the web view', () => {
  it('keeps both of two edits that cross on the way', () => {
    const { host, page, settle } = createBridge('milk\r\neggs');
    page.type(' and jam');
    host.apply([{ from: 0, insert: 'oat ', to: 0 }]);
    settle();

    expect(page.text()).toBe('oat milk\neggs and jam');
    expect(host.text()).toBe('oat milk\r\neggs and jam');
  });

  it('gives a reloaded web view the text and the caret', () => {
    const bridge = createBridge('one');
    bridge.page.type(' two');
    bridge.host.apply([{ from: 0, insert: 'zero ', to: 0 }]);
    bridge.reload();
    bridge.settle();

    expect(bridge.page.text()).toBe('zero one two');
    expect(bridge.page.received[0].start.selection).toEqual({ anchor: 12, head: 12 });
  });

  it('holds a command until there is a web view to run it', () => {
    const page = createPage((message) => host.receive(message));
    const host = createHost({ body: '\uFEFFa\r\nb', deliver: page.deliver });
    host.reveal([4, 5]);
    page.greet();

    expect(page.received.at(-1).reveal).toEqual([2, 3]);
  });

  it('ends with the same text on both sides and every typed letter, whatever the delays and reloads', () => {
    const action = fc.constantFrom('type', 'type', 'remote', 'remote', 'erase', 'cut', 'up', 'down', 'down', 'reload');

    fc.assert(
      fc.property(fc.array(fc.tuple(action, fc.nat()), { maxLength: 200, size: 'max' }), (steps) => {
        const bridge = createBridge('....\r\n....\r\n....');
        const letters = [];
        const nextLetter = () => letters[letters.push(String.fromCharCode(0x4e00 + letters.length)) - 1];

        for (const [name, pick] of steps) {
          const { host, page } = bridge;
          const [shown, stored] = [page.text(), host.text()];
          const [here, there] = [pick % ((shown?.length ?? 0) + 1), pick % (stored.length + 1)];

          if (name === 'type' && shown !== undefined) page.type(nextLetter(), here);
          if (name === 'erase' && shown?.[here] === '.') page.type('', here, here + 1);
          if (name === 'remote' && stored[there] !== '\n')
            host.apply([{ from: there, insert: nextLetter(), to: there }]);
          if (name === 'cut' && stored[there] === '.') host.apply([{ from: there, insert: '', to: there + 1 }]);
          if (name === 'up') bridge.passUp();
          if (name === 'down') bridge.passDown();
          if (name === 'reload' && pick % 4 === 0) bridge.reload();
        }
        bridge.settle();

        expect(bridge.page.text()).toBe(bridge.host.text().replaceAll('\r\n', '\n'));
        expect([...bridge.host.text().replace(/[.\r\n]/g, '')].sort()).toEqual(letters);
      }),
      { numRuns: 300, seed: 2 },
    );
  });

  it('converges when both sides replace overlapping ranges', () => {
    const edit = fc.tuple(fc.boolean(), fc.nat(), fc.nat(4), fc.constantFrom('', 'x', 'yz', '\n'), fc.nat(3));

    fc.assert(
      fc.property(fc.array(edit, { maxLength: 30, size: 'max' }), (edits) => {
        const { host, page, passDown, passUp, settle } = createBridge('abcdefgh');
        for (const [isLocal, pick, span, insert, pass] of edits) {
          const { length } = isLocal ? page.text() : host.text();
          const from = pick % (length + 1);
          const to = Math.min(length, from + span);
          if (isLocal) page.type(insert, from, to);
          else host.apply([{ from, insert, to }]);
          [passUp, passDown][pass]?.();
        }
        settle();

        expect(page.text()).toBe(host.text());
      }),
      { numRuns: 2000, seed: 3 },
    );
  });
});
