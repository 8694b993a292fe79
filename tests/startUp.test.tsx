import { find, install, tap, type } from "./support/phone";

const mockLoaded = [];
const mockRecord = (name) => {
	mockLoaded.push(name);
	return jest.requireActual(name);
};
jest.mock("bwip-js/generic", () => mockRecord("bwip-js/generic"));
jest.mock("@/services/raster", () => mockRecord("@/services/raster"));
jest.mock("@/codes/decode", () => mockRecord("@/codes/decode"));
jest.mock("@react-native-ml-kit/text-recognition", () =>
	mockRecord("@react-native-ml-kit/text-recognition"),
);

test("bwip-js, Skia, the second decoder and OCR wait for their first use", async () => {
	await install("create");
	expect(mockLoaded).toEqual([]);
	await tap("format-AZTEC");
	await type("field-url", "example.com");
	await find("preview");
	expect(mockLoaded).toEqual(["bwip-js/generic"]);
});
