import { expect, test } from "vitest";
import { hashSignedContent } from "./signing";

test("the hash is the SHA-256 of UTF-8 JSON with sorted keys and without null members", () => {
  // printf '{"notes":"Peña","photos":["b","a"]}' | sha256sum
  expect(hashSignedContent({ photos: ["b", "a"], comment: null, notes: "Peña" })).toBe(
    "870ff107597f604fe9ff858c03a4b0d149acddf40bcdf48fb2abf52f23141b99"
  );
});
