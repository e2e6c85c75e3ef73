import fc from 'fast-check';

/** Checks a property on the same inputs in every run. */
export const forAll = (...arbitrariesAndCheck) =>
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 20, numRuns: 1000 });

/** Texts strung together from pieces that mean something to a parser. */
export const textFrom = (pieces, maxLength = 30) =>
  fc.array(fc.constantFrom(...pieces), { maxLength, size: 'max' }).map((chosen) => chosen.join(''));

export const anyText = fc.string({ unit: 'binary', maxLength: 60 });
