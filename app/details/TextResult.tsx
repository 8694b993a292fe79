import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { StackProps } from "@/app/routes";
import { useLeaveGuard } from "@/app/useLeaveGuard";
import { CopyRow } from "@/components/CopyRow";
import { ReadingStatus } from "@/components/capture/ReadingStatus";
import { DeleteRow } from "@/components/DeleteRow";
import { ActionRow } from "@/components/ui/ActionRow";
import { Button } from "@/components/ui/Button";
import { ButtonBar } from "@/components/ui/ButtonBar";
import { Screen } from "@/components/ui/Screen";
import { Scroller } from "@/components/ui/Scroller";
import { TextField } from "@/components/ui/TextField";
import { MAX_NOTE_LENGTH, MAX_TITLE_LENGTH } from "@/constants/limits";
import { attempt } from "@/hooks/notify";
import { useRecognition } from "@/hooks/useRecognition";
import { useTemporaryFile } from "@/hooks/useTemporaryFile";
import { sharing } from "@/services/sharing";
import { useRecord } from "@/stores/collection";
import { changeDocument, picturesOf } from "@/stores/documents";
import { addNote, deleteNote, notes } from "@/stores/notes";
import type { TextNote } from "@/types";
import { Failure } from "@/utils/failure";
import { headline, splitOnce } from "@/utils/text";

type Navigation = Pick<StackProps<"text">, "navigation">;
type EditorProps = Navigation & {
	start: string;
	saved?: TextNote;
	uri?: string;
};

/** A note is named after its first line. */
const titleOf = (body: string): string =>
	headline(splitOnce(body.trimStart(), "\n")[0], MAX_TITLE_LENGTH);

function TextEditor({
	navigation,
	start,
	saved,
	uri,
}: EditorProps): ReactElement {
	const { t } = useTranslation();
	const { height } = useWindowDimensions();
	const [body, setBody] = useState(start);
	const title = titleOf(body);
	const leave = useLeaveGuard(body !== start);

	async function save(): Promise<void> {
		if (!title) throw new Failure("emptyNote");
		if (saved) notes.update(saved.id, { title, body });
		else await addNote(title, body, uri);
		leave(() =>
			navigation.popTo("tabs", {
				screen: "documents",
				params: { shelf: "notes" },
			}),
		);
	}

	return (
		<>
			<Scroller>
				<TextField
					testID="recognised-text"
					bare
					label={t("text.label")}
					input="prose"
					limit={MAX_NOTE_LENGTH}
					height={Math.round(height * 0.38)}
					room={16}
					value={body}
					onChange={setBody}
				/>
				<CopyRow text={body} />
				<ActionRow
					testID="share"
					icon="Share2"
					label={t("common.share")}
					onPress={() => sharing.shareText(body, title)}
				/>
				{saved && (
					<DeleteRow
						name={saved.title}
						onDelete={() =>
							deleteNote(saved).then(() => leave(navigation.goBack))
						}
					/>
				)}
			</Scroller>
			<ButtonBar
				main={
					<Button
						testID="save-note"
						label={t(saved ? "common.save" : "text.saveNote")}
						onPress={save}
					/>
				}
			/>
		</>
	);
}

function Recognised({
	navigation,
	source,
}: Navigation & {
	source: { uri: string } | { documentId: string };
}): ReactElement {
	const uri = "uri" in source ? source.uri : undefined;
	const progress = useRecognition(
		async () => ("uri" in source ? [source] : picturesOf(source.documentId)),
		(ocrText) =>
			"documentId" in source &&
			attempt(() => changeDocument(source.documentId, { ocrText })),
	);
	useTemporaryFile(uri);
	if (progress.state === "done" && progress.text) {
		return (
			<TextEditor navigation={navigation} start={progress.text} uri={uri} />
		);
	}
	return (
		<ReadingStatus
			progress={progress}
			onRetake={() =>
				navigation.replace("capture", { mode: uri ? "text" : "document" })
			}
		/>
	);
}

export function TextResult({
	navigation,
	route: { params },
}: StackProps<"text">): ReactElement {
	const { t } = useTranslation();
	const [saved] = useState(
		useRecord(notes, "id" in params ? params.id : undefined),
	);
	return (
		<Screen
			title={t(saved ? "text.note" : "text.label")}
			onBack={navigation.goBack}
		>
			{!("id" in params) && (
				<Recognised navigation={navigation} source={params} />
			)}
			{saved && (
				<TextEditor navigation={navigation} start={saved.body} saved={saved} />
			)}
		</Screen>
	);
}
