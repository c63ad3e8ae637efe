import { readdirSync } from "node:fs";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";

const TESTS = ["**/__tests__/**", "test/**"];
const ON_PHONE = ["index.ts", "app/**", "src/**", "core/**"];

/** A layer imports only from those after it. */
const LAYERS = [
  ["dev", "test", "bench"],
  ["index.ts", "app"],
  ["src/components"],
  ["src/hooks", "src/stores"],
  ["src/lib", "src/services/phone"],
  ["src/ui"],
  ["src/theme", "src/i18n", "src/services/types.ts", "src/services/context.ts"],
  ["core"],
];

const features = readdirSync(new URL("src/components", import.meta.url));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    message: "Imports run one way: see docs/architecture.md.",
  })),
  { target: "src/lib", from: "src/ui" },
  {
    target: ["app", "src/components", "src/hooks", "src/lib"],
    from: "src/services/phone",
    message: "Take it from useServices().",
  },
  { target: ["index.ts", "app", "src", "core"], from: "server" },
  {
    target: "server",
    from: ["app", "src", "dev", "test", "bench"],
    message: "The server imports only core.",
  },
  ...features.map((feature) => ({
    target: [
      "app",
      ...features
        .filter((other) => other !== feature)
        .map((other) => `src/components/${other}`),
    ],
    from: `src/components/${feature}`,
    except: ["./index.ts"],
    message: "Use a feature through its index.ts.",
  })),
];

const hermes = "Hermes lacks this, on one platform or both.";
const missingOnHermes = [
  { property: "toSorted" },
  { property: "formatToParts" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...[
    "RelativeTimeFormat",
    "ListFormat",
    "Locale",
    "Segmenter",
    "DisplayNames",
    "supportedValuesOf",
  ].map((property) => ({ object: "Intl", property })),
].map((rule) => ({ ...rule, message: hermes }));

const syntaxMissingOnHermes = [
  "CallExpression[callee.property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]",
  "MemberExpression[object.callee.property.name='matchAll']",
  "Property[key.name=/^(notation|signDisplay)$/]",
].map((selector) => ({ selector, message: hermes }));

const rawColour = {
  selector: "Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]",
  message: "Take colours from the theme.",
};

export default defineConfig([
  globalIgnores([
    "**/dist",
    "**/.expo",
    ".cache",
    "test-results",
    "ios",
    "android",
  ]),
  expo,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      "no-empty": "error",
      // The type checker covers these, and much faster.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: [...ON_PHONE, "server/**"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ON_PHONE,
    ignores: TESTS,
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-properties": ["error", ...missingOnHermes],
      "no-restricted-globals": [
        "error",
        ...[
          "crypto",
          "WebAssembly",
          "Iterator",
          "Buffer",
          "document",
          "window",
          "localStorage",
        ].map((name) => ({ name, message: hermes })),
      ],
      "no-restricted-syntax": ["error", rawColour, ...syntaxMissingOnHermes],
      "no-restricted-imports": [
        "error",
        {
          name: "react-native",
          importNames: ["Alert"],
          message: "Use ask() from @/ui.",
        },
      ],
    },
  },
  {
    files: ["src/theme/**"],
    rules: { "no-restricted-syntax": ["error", ...syntaxMissingOnHermes] },
  },
  {
    files: ["core/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo)",
              message: "core is shared with the server.",
            },
          ],
        },
      ],
    },
  },
  {
    files: [
      "dev/index.ts",
      "dev/standIns/browser/index.ts",
      "test/phone/**/*.{ts,tsx}",
    ],
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    // The benchmark's dependencies are installed only by `npm run bench`.
    files: ["bench/**"],
    rules: { "import/no-unresolved": "off" },
  },
  {
    files: ["**/*.cjs"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
