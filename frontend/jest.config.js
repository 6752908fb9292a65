const { dirname } = require("node:path");

const lucideForNode = dirname(require.resolve("lucide-react-native"));

function projectFor(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform["\\.[jt]sx?$"];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/**/*.test.ts?(x)"],
    setupFilesAfterEnv: ["<rootDir>/test/native-modules.ts"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        {
          ...babelOptions,
          // As in the bundle, a module runs only when it is first used.
          presets: [["babel-preset-expo", { lazyImports: true }]],
          plugins: ["@babel/plugin-transform-dynamic-import"],
        },
      ],
    },
    // These packages ship only ES modules or untranspiled source.
    transformIgnorePatterns: [
      "/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify|@formatjs)",
      "/node_modules/@react-native/babel-preset/",
      "/node_modules/react-native-(reanimated|worklets)/plugin/",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/$1",
      "^lucide-react-native/icons/(.*)$": `${lucideForNode}/icons/$1.js`,
    },
  };
}

module.exports = { projects: ["ios", "android"].map(projectFor), testTimeout: 120_000 };
