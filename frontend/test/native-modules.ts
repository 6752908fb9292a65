// Imported here because it registers hooks, which it can't do from inside a test.
import "@testing-library/react-native";
import "react-native-gesture-handler/jestSetup";

// jest-expo stands in for Expo's native modules. These are the other libraries' own stand-ins.
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));

jest.mock("@/i18n/bundled-words", () => jest.requireActual("./words-from-disk"));

// Jest has no networking of React Native's. phone-network.ts gives this its answers.
globalThis.XMLHttpRequest = class {
  onloadend = null;
};
