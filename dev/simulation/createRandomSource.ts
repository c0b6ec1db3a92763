import { createHash } from "node:crypto";

/** Returns a number from 0 up to but excluding 1. */
export type RandomSource = () => number;

export function createRandomSource(seed: string): RandomSource {
  let index = 0;
  return () => createHash("sha256").update(`${seed} ${index++}`).digest().readUInt32BE() / 2 ** 32;
}
