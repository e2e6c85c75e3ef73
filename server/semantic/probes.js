/**
 * Questions with a note that answers each in other words. A model is measured on them when it loads: how it scores a
 * question against its own note, and against the others. Written for this project and model-labelled.
 */
export const PROBES = [
  ['when does my travel document expire', 'Passport\nValid until August 2031. Renewal takes about ten weeks.'],
  [
    'how to keep the knives sharp',
    'Kitchen\nHone the blade on the steel before use, and use the whetstone every few months.',
  ],
  [
    'why is the database slow',
    'Incident review\nThe orders query scanned the whole table because an index was missing.',
  ],
  [
    'what causes the seasons',
    "Astronomy class\nThe tilt of the Earth's axis changes how directly sunlight falls through the year.",
  ],
  ['who fixes the leaking tap', 'Contacts\nThe plumber comes on Thursday to look at the dripping bathroom sink.'],
  [
    'ideas for the wedding speech',
    'Toast\nOpen with how the bride and groom met, tell one short story, then raise a glass.',
  ],
  ['how much should I save for retirement', 'Pension\nPut 15 percent of pay into index funds; the employer matches 5.'],
  [
    'what ended the ancient trade routes',
    'Silk Road\nCaravans declined after the Mongol empire broke up and sea voyages got cheaper.',
  ],
  ['how do cells get energy', 'Biology\nMitochondria turn glucose and oxygen into ATP through respiration.'],
  [
    'can the landlord keep my deposit',
    'Tenancy\nThe bond must be returned within 14 days of moving out, less any proven damage.',
  ],
  [
    'settings for pictures at night',
    'Camera\nUse a tripod, a wide aperture and ISO 1600 for long exposures in the dark.',
  ],
  ['how to memorise vocabulary', 'Spanish\nReview flashcards with spaced repetition, twenty new words a day.'],
  [
    'fixing a flat bicycle tyre',
    'Bike\nTake the inner tube out, find the puncture in a bowl of water and glue on a patch.',
  ],
  ['when is the baby due', 'Scan\nThe midwife says twenty weeks along, so the birth should be in early November.'],
  ['best way to open a chess game', 'Club night\nControl the centre with pawns, develop the knights and castle early.'],
  [
    'why did customers cancel',
    'Churn interviews\nMost subscribers left because the price rose and support was slow to reply.',
  ],
];

/** Questions on far-flung subjects, of which no vault answers many. They show how close chance brings one to a vault. */
export const DECOYS = [
  'how are church bells cast and tuned',
  'which moon of Saturn has geysers',
  'when was the Suez canal nationalised',
  'scoring in a fencing bout',
  'why do flamingos stand on one leg',
  'what does a notary certify',
  'the plot of a kabuki play',
  'how is cork harvested',
  'who deciphered the Maya script',
  'proof that there are infinitely many primes',
  'what makes a glacier surge',
  'ranks in the merchant navy',
  'how is snake antivenom produced',
  'origin of the tango',
  'tariffs on imported steel',
  'what do Jain monks believe',
  'how does a railway interlocking work',
  'dyeing cloth with indigo',
  'tones in Cantonese',
  'who may veto a papal election',
  'smelting aluminium from bauxite',
  'how do eels find their spawning grounds',
  'the first woman to fly the Atlantic',
  'what holds up a Gothic vault',
  'how is a census checked for errors',
  'training a falcon to hunt',
  'what did the Stoics say about anger',
  'causes of altitude sickness',
  'how were silent films coloured',
  'salvage rights to a shipwreck',
  'half-life of radioactive iodine',
];
