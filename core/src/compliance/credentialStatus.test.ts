import { expect, test } from "vitest";
import { getCredentialStatus } from "./credentialStatus";

test.each([
  ["2028-02-09", "expired"],
  ["2028-02-10", "expiring"],
  ["2028-03-11", "expiring"],
  ["2028-03-12", "valid"]
])("on 10 February of a leap year, a credential that expires on %s is %s", (expiresOn, expectedStatus) => {
  expect(getCredentialStatus(expiresOn, "2028-02-10")).toBe(expectedStatus);
});
