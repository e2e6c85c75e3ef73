import { ChangeSet, Text } from '@codemirror/state';

import { createChannel } from '../modules/channel';

let pages = 0;

/** The web view's end of the bridge with no editor behind it. Messages cross as JSON, through `send`. */
export const createPage = (send) => {
  const id = `page ${(pages += 1)}`;
  const cross = (message) => send(JSON.parse(JSON.stringify({ ...message, page: id })));
  const channel = createChannel({ leads: false, send: cross });

  const page = {
    received: [],
    greet: () => cross({ hello: true }),
    report: (event) => channel.post({ event }),
    text: () => page.doc?.toString(),

    deliver: (original) => {
      const message = JSON.parse(JSON.stringify(original));
      if (message.page !== id) return;
      const { changes } = channel.receive(message);
      if (message.start) page.doc = Text.of(message.start.text.split('\n'));
      if (changes) page.doc = changes.apply(page.doc);
      page.received.push(message);
    },

    type: (insert, from = page.doc.length, to = from) => {
      const changes = ChangeSet.of({ from, insert, to }, page.doc.length, '\n');
      const caret = from + insert.length;
      page.doc = changes.apply(page.doc);
      channel.post({ changes, selection: { anchor: caret, head: caret } });
    },
  };
  return page;
};
