import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { TabProps } from "@/app/routes";
import { blankDraft, type CodeDetails, draftOf } from "@/codes/draft";
import { CodeEditor } from "@/components/create/CodeEditor";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { confirmDiscard } from "@/hooks/notify";
import { useCodeDraft } from "@/hooks/useCodeDraft";
import { useLatest } from "@/hooks/useLatest";
import { codes, saveCode } from "@/stores/codes";
import type { GeneratedCode } from "@/types";

type EditProps = Pick<TabProps<"create">, "navigation"> & {
	code: GeneratedCode;
	onEnd(): void;
};

/** An edit has a form of its own, so the draft in progress is never touched. */
function Edit({ code, navigation, onEnd }: EditProps): ReactElement {
	const { t } = useTranslation();
	const [initial] = useState(() => draftOf(code));
	const form = useCodeDraft(initial);
	const isChanged = useLatest(
		() => JSON.stringify(form.draft) !== JSON.stringify(initial),
	);

	function showCode(id: string): void {
		onEnd();
		navigation.navigate("code", { id });
	}

	// Going to another tab ends an edit, unless that would lose something typed.
	useEffect(
		() => navigation.addListener("blur", () => isChanged() || onEnd()),
		[navigation, isChanged, onEnd],
	);

	const cancel = useLatest(async () => {
		if (!isChanged() || (await confirmDiscard())) onEnd();
	});

	return (
		<>
			<View style={styles.banner}>
				<Words testID="editing" kind="small" numberOfLines={1}>
					{t("create.editing", { label: code.label })}
				</Words>
			</View>
			<CodeEditor
				form={form}
				onSave={(details) => showCode(saveCode(details, code.id))}
				onCancel={cancel}
			/>
		</>
	);
}

const BLANK = blankDraft();

function Creator({ navigation, route }: TabProps<"create">): ReactElement {
	const form = useCodeDraft(BLANK);
	const [edit, setEdit] = useState<{
		code: GeneratedCode;
		turn: number;
	} | null>(null);
	const endEdit = useLatest(() => setEdit(null));
	const editId = route.params?.editId;
	const mayBegin = useLatest(async () => !edit || confirmDiscard());

	useEffect(() => {
		const code = editId && codes.all().find(({ id }) => id === editId);
		if (!code) return;
		navigation.setParams({ editId: undefined });
		// An edit that is still open has unsaved changes.
		mayBegin().then(
			(yes) =>
				yes && setEdit((before) => ({ code, turn: (before?.turn ?? 0) + 1 })),
		);
	}, [editId, navigation, mayBegin]);

	function save(details: CodeDetails): void {
		const id = saveCode(details);
		form.actions.clearEntry();
		navigation.navigate("code", { id });
	}

	return edit ? (
		<Edit
			key={edit.turn}
			code={edit.code}
			navigation={navigation}
			onEnd={endEdit}
		/>
	) : (
		<CodeEditor form={form} onSave={save} />
	);
}

export function CreateTab(props: TabProps<"create">): ReactElement {
	return (
		<Screen>
			<Creator {...props} />
		</Screen>
	);
}

const styles = StyleSheet.create(({ colour, space }) => ({
	banner: {
		paddingHorizontal: space.l,
		paddingVertical: 2,
		backgroundColor: colour.action,
	},
}));
