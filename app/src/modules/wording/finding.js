import { LIMITS, PLANS } from 'markdown-vault/core/limits.js';

import { countOf, formatNumber } from '../format';

export const finding = {
  search: {
    field: 'Search this vault',
    placeholder: { keyword: 'Search this vault', semantic: 'Describe what you remember' },
    mode: 'Search mode',
    keyword: 'Keywords',
    semantic: 'Meaning',
    semanticLocked: 'Meaning · Pro',
    count: (count, isCut) => (isCut ? `The best ${count} matches` : countOf(count, 'match', 'matches')),
    fallbackCount: (count, isCut) => `${isCut ? 'The best ' : ''}${countOf(count, 'keyword match', 'keyword matches')}`,
    searching: 'Searching',
    narrow: 'Add a word, a tag: or a path: to narrow these down.',

    none: 'No matches',
    noneCaption: {
      keyword: 'Check the spelling, or try other words.',
      semantic: 'Nothing in this vault comes close. Try saying it another way.',
    },
    noneYet: 'Some notes are not indexed yet. Any that match will appear here.',
    tryMode: { keyword: 'Search by keywords', semantic: 'Search by meaning' },

    indexing: {
      keyword: (count) => `Indexing on this device · ${countOf(count, 'note')} to go`,
      semantic: (count) => `Indexing on your server · ${countOf(count, 'note')} to go`,
    },
    indexingStopped: (count, cause) => `${countOf(count, 'note')} cannot be searched yet. ${cause}`,
    offline: 'You are offline, and search by meaning needs your server.',
    unindexed: 'Found only by keywords',

    recent: 'Recent searches',
    clearRecent: 'Clear recent searches',
    guide: { keyword: 'Search every word', semantic: 'Search by meaning' },
    guideCaption: {
      keyword: 'Type a few letters or a whole question. It works offline, and ignores case and accents.',
      semantic:
        'Semantic search finds a note that shares no word with your question: “how acidic is the ground?” finds “soil pH”. It runs on your server, and nothing leaves it.',
    },
    syntax: 'Narrow it down',
    phrase: { example: '"last frost"', caption: 'These words, in this order' },
    tag: { example: 'tag:garden', caption: 'Notes with this tag, or one under it' },
    path: { example: 'path:journal', caption: 'Notes with this in their folder or file name' },
    suggestions: 'Suggestions',
  },

  chat: {
    thread: 'Conversation',
    field: 'Ask about your notes',
    send: 'Send',
    emptyTitle: 'Ask your notes',
    emptyCaption: 'Answers come from this vault alone, and name the notes that they draw on.',
    answering: 'Reading your notes…',
    written: 'Written by your server’s model, which can be wrong.',
    source: (number, title) => `Source ${number}: ${title}`,
    earlier: 'Show earlier messages',
    remaining: ({ limit, remaining }) => `${remaining} of ${limit} messages left today`,
    spent: ({ limit }) => `You have sent today’s ${limit} messages. You can send more after midnight.`,
    moreWithPro: `Pro has ${PLANS.pro.chatMessagesPerDay} messages a day`,
    offline: 'You are offline. What you type is kept.',
    offlineTitle: 'Chat needs your server',
    offlineCaption: 'Keyword search works without it.',
    notSent: (cause) => `Not answered. ${cause}`,
    tooLong: `A question can be at most ${formatNumber(LIMITS.queryLength)} characters long.`,
    clear: 'Clear chat',
    clearQuestion: {
      title: 'Clear this chat?',
      message: 'Its questions and answers will be deleted on all your devices. Your notes stay as they are.',
      action: 'Clear',
    },
  },

  upgrade: {
    title: { free: 'Upgrade to Pro', pro: 'You have Pro' },
    caption: {
      free: 'Find the note that you half remember, in a vault of any size.',
      pro: 'It works on all your devices.',
    },
    semantic: { title: 'Semantic search', caption: 'Find notes by meaning, and see related ones as you write.' },
    unlimited: { title: 'Unlimited notes', caption: `Free holds ${PLANS.free.documents}.` },
    chat: {
      title: `${PLANS.pro.chatMessagesPerDay} chat messages a day`,
      caption: `Free has ${PLANS.free.chatMessagesPerDay}.`,
    },
    purchase: 'Get Pro',
    terms: 'No payment is taken here. Your server changes the plan at once, and you can go back at any time.',
    byOperator: {
      free: (email) => `Whoever runs this server changes its plans. Ask them to put ${email} on Pro.`,
      pro: () => 'Whoever runs this server changes its plans. Ask them if you want to go back to Free.',
    },
    restore: 'Restore my plan',
    check: 'Check my plan again',
    nowOn: { free: 'You are on the Free plan.', pro: 'You are on the Pro plan.' },
    cancel: 'Go back to Free',
    cancelQuestion: {
      title: 'Go back to Free?',
      message: `Every note stays, and you can still edit, sync and export it. Search by meaning stops, and new notes are refused once you have ${PLANS.free.documents}.`,
      action: 'Switch to Free',
      cancel: 'Keep Pro',
    },
  },
};
