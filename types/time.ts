/** Milliseconds since 1970 UTC. */
export type Instant = number;

declare const wall: unique symbol;
/**
 * What a clock on the wall showed. It is no number to the compiler, so it cannot
 * be compared with an `Instant`; `utils/wallTime.ts` converts.
 */
export type WallTime = {readonly [wall]: true};

/** A calendar date, as days since 1 January 1970. */
export type EpochDay = number;
