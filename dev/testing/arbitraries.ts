import fc from 'fast-check';

/** A fixed seed keeps property tests repeatable. */
export const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };

export const weightArbitrary = fc.integer({ min: 1, max: 5 });
export const ratingArbitrary = fc.integer({ min: 0, max: 20 }).map((stepCount) => stepCount / 2);
export const optionalRatingArbitrary = fc.option(ratingArbitrary);
