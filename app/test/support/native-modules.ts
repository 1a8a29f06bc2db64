import "react-native-gesture-handler/jestSetup";
import { I18nManager, NativeModules } from "react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
// The library's mock has no footer.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...jest.requireActual("@gorhom/bottom-sheet/mock"),
  ...jest.requireActual("./sheet-with-footer"),
}));

// The app config forces this on a phone.
I18nManager.isRTL = true;
I18nManager.getConstants = () => ({ isRTL: true, doLeftAndRightSwapInRTL: true });

// On Android the time picker requires its native modules on import.
for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] = {};
}
