import { readdirSync } from "node:fs";
import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TESTS = ["**/*.{test,spec}.{ts,tsx}", "**/test/**"];

/** A server feature may import only those listed before it, so they form no circle. */
const FEATURE_ORDER =
  "media places accounts auth requests offers reviews empty-vehicles feeds".split(" ");

const featureZones = readdirSync(`${import.meta.dirname}/backend/features`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    target: `backend/features/${name}`,
    from: "backend/features",
    except: [name, ...FEATURE_ORDER.slice(0, [...FEATURE_ORDER, name].indexOf(name))],
    message: "Listen to an event, or put that feature before this one in FEATURE_ORDER.",
  }));

/** Which folder may not import which. docs/architecture.md draws the same picture. */
const forbiddenImports = [
  ...featureZones,
  {
    target: "domain",
    from: ["locales", "frontend", "backend", "dev"],
    message: "The rules depend on nothing else.",
  },
  { target: "locales", from: ["frontend", "backend", "dev"] },
  { target: "frontend", from: ["backend", "dev"], message: "Stand-ins are handed in by dev/." },
  { target: "backend", from: ["frontend", "dev"], message: "Stand-ins are handed in by dev/." },
  {
    target: ["components", "hooks", "store", "services", "utils", "constants"].map(
      (folder) => `frontend/${folder}`,
    ),
    from: "frontend/app",
    message: "Screens are built from these, not the other way round.",
  },
  {
    target: ["frontend/store", "frontend/utils", "frontend/constants"],
    from: ["frontend/components", "frontend/hooks"],
  },
  {
    target: ["frontend/app", "frontend/components"],
    from: ["frontend/services/api.ts", "frontend/services/socket.ts"],
    message: "Reach the server through a hook.",
  },
];

export default defineConfig(
  globalIgnores(["**/{dist,.cache,.expo,.data,android,ios}/", "screens/", "test-results/"]),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    settings: {
      "import/resolver": {
        node: { preserveSymlinks: false }, // Follows a workspace to its folder.
        typescript: { project: `${import.meta.dirname}/frontend/tsconfig.json` },
      },
      "import/ignore": ["node_modules", "\\.json$"],
    },
    rules: { "import/namespace": "off" }, // Slow, and the type checker covers it.
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/no-empty-object-type": [
        "error",
        { allowInterfaces: "with-single-extends" },
      ],
      "@typescript-eslint/no-namespace": ["error", { allowDeclarations: true }],
    },
  },
  {
    name: "source",
    files: ["{domain,locales,frontend,backend,dev,bench}/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/await-thenable": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-misused-promises": ["error", { checksVoidReturn: false }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": [
        "error",
        // Screens are loaded on first use, long after the navigator that lists them.
        { ignoreExternal: true, allowUnsafeDynamicCyclicDependency: true },
      ],
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: forbiddenImports },
      ],
    },
  },
  {
    name: "pure rules",
    files: ["domain/**"],
    ignores: TESTS,
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-syntax": [
        "error",
        ...[
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "MemberExpression[object.name=/^Date(Time)?$/][property.name='now']",
        ].map((selector) => ({ selector, message: "Take the time as an argument." })),
      ],
    },
  },
  {
    name: "components",
    files: ["frontend/components/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-imports": [
        "error",
        ...["@tanstack/react-query", "axios"].map((name) => ({
          name,
          allowTypeImports: true,
          message: "Components take props and never fetch.",
        })),
      ],
    },
  },
  { name: "Playwright's fixtures", files: ["test/**"], rules: { "no-empty-pattern": "off" } },
  {
    // React's and Expo's rules are slow, and misread code that Node runs.
    name: "not the app",
    files: ["{domain,locales,backend,dev/server,bench,test}/**"],
    rules: Object.fromEntries(
      expo
        .flatMap((config) => Object.keys(config.rules ?? {}))
        .filter((rule) => /^(react|expo)/.test(rule))
        .map((rule) => [rule, "off"]),
    ),
  },
);
