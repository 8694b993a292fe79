import "react-native-unistyles/mocks";
import "react-native-gesture-handler/jestSetup";
import "@shopify/react-native-skia/jestSetup";
import "@/config/unistyles";

jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
jest.mock(
	"react-native-safe-area-context",
	() => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-community/netinfo", () =>
	require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
	__esModule: true,
	...require("@gorhom/bottom-sheet/mock"),
}));
// Nothing has a size under Jest, so the list is given a screen's worth of room.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
	...jest.requireActual(
		"@shopify/flash-list/dist/recyclerview/utils/measureLayout",
	),
	measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
	measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
	measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 66 }),
}));

jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-image", () => ({ Image: require("react-native").View }));
jest.mock("expo-localization", () => ({
	getLocales: () => [{ languageCode: "en" }],
}));
jest.mock("react-native-mmkv", () => require("./disk").mmkv);
jest.mock("expo-file-system", () => require("./disk").fileSystem);
jest.mock("expo-camera", () => require("./standIns").camera);
jest.mock("expo-clipboard", () => require("./standIns").clipboard);
jest.mock("expo-haptics", () => require("./standIns").haptics);
jest.mock("expo-image-manipulator", () => require("./standIns").manipulator);
jest.mock("expo-image-picker", () => require("./standIns").picker);
jest.mock("expo-media-library", () => require("./standIns").mediaLibrary);
jest.mock("expo-print", () => require("./standIns").print);
jest.mock("expo-sharing", () => require("./standIns").sharing);
jest.mock("react-native-view-shot", () => require("./standIns").viewShot);
jest.mock(
	"react-native-document-scanner-plugin",
	() => require("./standIns").scanner,
);
jest.mock(
	"@react-native-ml-kit/text-recognition",
	() => require("./standIns").recogniser,
);
