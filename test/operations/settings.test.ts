import { loadConfig } from "@crewpost/server/shared/config/loadConfig";
import { expect, test } from "vitest";

const settings = {
  DATABASE_URL: "postgres://crewpost@db.example.com/crewpost",
  PUBLIC_URL: "https://crewpost.example.com/",
  SMTP_URL: "smtp://mail.example.com:587",
  MAIL_FROM: "Crewpost <no-reply@example.com>"
};

test("the four required settings are enough, and blank optional ones count as unset", () => {
  expect(loadConfig({ ...settings, PORT: "", MAPBOX_ACCESS_TOKEN: "" })).toMatchObject({
    publicUrl: "https://crewpost.example.com",
    host: "127.0.0.1",
    port: 3000,
    trustProxy: false,
    tileUrlTemplate: null
  });
});

test.each([
  ["true", "loopback,linklocal,uniquelocal"],
  ["10.0.0.0/8, ::1", "10.0.0.0/8, ::1"]
])("TRUST_PROXY=%s trusts %s", (value, expectedProxies) => {
  expect(loadConfig({ ...settings, TRUST_PROXY: value }).trustProxy).toBe(expectedProxies);
});

test.each([
  ["DATABASE_URL", undefined],
  ["PUBLIC_URL", undefined],
  ["SMTP_URL", undefined],
  ["MAIL_FROM", undefined],
  ["PUBLIC_URL", "http://crewpost.example.com"],
  ["PUBLIC_URL", "http://localhost.example.com"],
  ["PUBLIC_URL", "https://example.com/crewpost"],
  ["SMTP_URL", "smtp://mail.example.com?ignoreTLS=true"],
  ["PORT", "eighty"],
  ["TRUST_PROXY", "my-proxy"],
  ["TRUST_PROXY", "2"],
  ["TRUST_PROXY", "10.0.0.1 10.0.0.2"],
  ["MAPBOX_ACCESS_TOKEN", "sk.secret"]
])("%s=%s is refused by name", (name, value) => {
  expect(() => loadConfig({ ...settings, [name]: value })).toThrow(new RegExp(`^${name} must`));
});
