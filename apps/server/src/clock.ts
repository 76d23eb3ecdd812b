/** Returns the current time. Quota days, expiry and retention read it, so that a test can control them. */
export type Clock = () => Date;

export const systemClock: Clock = () => new Date();
