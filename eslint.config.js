import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescriptEslint from "typescript-eslint";

const testFiles = ["test/**", "mobile/test/**", "**/*.test.{ts,tsx}"];

function restrictImports(files, regex, message) {
  return {
    files,
    ignores: testFiles,
    rules: { "no-restricted-imports": ["error", { patterns: [{ regex, message }] }] }
  };
}

const devImports = String.raw`^@crewpost/(dev|test|bench)|\.\./(dev|test|bench)/`;
const serverImports = `${devImports}|^@crewpost/mobile`;
const mobileImports = `${devImports}|^@crewpost/server|^node:`;

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", "test-results", "**/*.generated.ts"]),
  expoConfig,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    settings: { "import/resolver": { typescript: true }, "import/ignore": ["node_modules"] },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      // The type checker covers these.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }]
    }
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: testFiles,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error"
    }
  },
  { files: testFiles, rules: { "@typescript-eslint/no-require-imports": "off", "no-empty-pattern": "off" } },

  restrictImports(
    ["core/src/**"],
    "^(@crewpost/|node:|react)",
    "core is pure: no other workspace, Node API or React."
  ),
  restrictImports(["server/src/**"], serverImports, "The server imports only core."),
  restrictImports(
    ["server/src/shared/**"],
    `${serverImports}|/features/`,
    "shared imports only core, and no feature."
  ),
  restrictImports(["mobile/src/**", "mobile/index.ts"], mobileImports, "The app imports only core."),
  restrictImports(
    ["mobile/src/features/**"],
    `${mobileImports}|/app/`,
    "A feature imports core, shared and other features."
  ),
  restrictImports(
    ["mobile/src/shared/**"],
    `${mobileImports}|/(app|features)/`,
    "shared imports only core, and no feature."
  )
);
