import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type {
	CompositeScreenProps,
	NavigatorScreenParams,
} from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type CaptureMode = "document" | "card" | "text";
export type Shelf = "documents" | "cards" | "notes";

export type TabRoutes = {
	scan: undefined;
	create: { editId?: string } | undefined;
	documents: { shelf: Shelf } | undefined;
	history: undefined;
	settings: undefined;
};

/** A screen that is given a `uri` takes over that temporary file. */
export type StackRoutes = {
	tabs: NavigatorScreenParams<TabRoutes> | undefined;
	code: { id: string };
	capture: { mode: CaptureMode };
	document: { id: string };
	card: { id: string } | { uri: string };
	text: { id: string } | { uri: string } | { documentId: string };
};

export type StackProps<R extends keyof StackRoutes> = NativeStackScreenProps<
	StackRoutes,
	R
>;

export type TabProps<R extends keyof TabRoutes> = CompositeScreenProps<
	BottomTabScreenProps<TabRoutes, R>,
	NativeStackScreenProps<StackRoutes>
>;
