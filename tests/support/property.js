import fc from 'fast-check';

export const checkProperty = (property, numRuns = 200) =>
  fc.assert(property, { seed: 20270106, numRuns });
