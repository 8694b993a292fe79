/** Drives the whole app as the phone's bundle has it. */
import "@/config/i18n";
import {
	act,
	fireEvent,
	render,
	screen,
	waitFor,
} from "@testing-library/react-native";
import { PixelRatio, StyleSheet } from "react-native";
import { Root } from "@/app/Root";
import { cards } from "@/stores/cards";
import { codes } from "@/stores/codes";
import { documents, pages } from "@/stores/documents";
import { notes } from "@/stores/notes";
import { useOpenScan } from "@/stores/openScan";
import { useQuestion } from "@/stores/question";
import { scans } from "@/stores/scans";
import { settings } from "@/stores/settings";
import { wipeDisk } from "./disk";
import { rasterise } from "./zxing";

const PATIENCE = { timeout: 30_000 };

export const find = (testId) => screen.findByTestId(testId, {}, PATIENCE);
export const see = (text) => screen.findByText(text, {}, PATIENCE);
export const until = (check) => waitFor(check, PATIENCE);

let skipped = 0;
const realNow = Date.now;
Date.now = () => realNow() + skipped;
export const skipAhead = (ms) => {
	skipped += ms;
};

/** Presses each control in turn, further apart than a double tap. */
export async function tap(...testIds) {
	for (const testId of testIds) {
		const [control] = await screen.findAllByTestId(testId, {}, PATIENCE);
		skipAhead(450);
		await act(async () => {
			fireEvent.press(control);
		});
	}
}

export async function type(testId, text) {
	const field = await find(testId);
	await act(async () => fireEvent.changeText(field, text));
}

/** Starts the app as freshly installed. */
export async function install(tab?) {
	wipeDisk();
	jest.clearAllMocks();
	skipAhead(10_000);
	for (const { useStore } of [
		scans,
		codes,
		documents,
		pages,
		cards,
		notes,
		settings,
	]) {
		useStore.setState({ records: [], fault: null });
	}
	useOpenScan.setState({ scan: null });
	useQuestion.setState({ open: null });
	render(<Root />);
	await find("tab-scan");
	if (tab) await tap(`tab-${tab}`);
}

/** A PNG of a code on screen, from the props that its native views were given. */
export function paint(testId) {
	const view = screen.getByTestId(testId, { includeHiddenElements: true });
	const [image] = view.findAll(
		(node) => node.type === "View" && node.props.role === "img",
	);
	const { width, height } = StyleSheet.flatten(image.props.style);
	const natives = (name) =>
		view
			.findAll((node) => String(node.type).startsWith(name))
			.map((node) => node.props);
	const [{ vbWidth, vbHeight, bbWidth }] = natives("RNSVGSvgView");
	expect(bbWidth).toBe("100%");
	const colour = ({ fill }) =>
		`#${((fill.payload >>> 0) & 0xffffff).toString(16).padStart(6, "0")}`;
	const shapes = [
		...natives("RNSVGRect").map(
			(rect) =>
				`<rect width="${rect.width}" height="${rect.height}" fill="${colour(rect)}"/>`,
		),
		...natives("RNSVGPath").map(
			(path) =>
				`<path d="${path.d}" fill="${colour(path)}" fill-rule="${path.fillRule === 0 ? "evenodd" : "nonzero"}" transform="matrix(${path.matrix ?? "1 0 0 1 0 0"})"/>`,
		),
	];
	const pixels = (points) => Math.round(points * PixelRatio.get());
	return rasterise(
		`<svg xmlns="http://www.w3.org/2000/svg" width="${pixels(width)}" height="${pixels(height)}" viewBox="0 0 ${vbWidth} ${vbHeight}">${shapes.join("")}</svg>`,
	).asPng();
}
