import { useForm, useStore } from "@tanstack/react-form";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { StackProps } from "@/app/routes";
import { useLeaveGuard } from "@/app/useLeaveGuard";
import {
	CARD_FORM,
	cardTitle,
	cardVCard,
	tidyCard,
} from "@/codes/businessCard";
import { ContentFields } from "@/components/ContentFields";
import { ReadingStatus } from "@/components/capture/ReadingStatus";
import { DeleteRow } from "@/components/DeleteRow";
import { Photo } from "@/components/Photo";
import { Button } from "@/components/ui/Button";
import { ButtonBar } from "@/components/ui/ButtonBar";
import { Message } from "@/components/ui/Message";
import { Screen } from "@/components/ui/Screen";
import { Scroller } from "@/components/ui/Scroller";
import { shareVCard } from "@/hooks/offers";
import { useRecognition } from "@/hooks/useRecognition";
import { useTemporaryFile } from "@/hooks/useTemporaryFile";
import { addCard, cards, deleteCard } from "@/stores/cards";
import { useRecord } from "@/stores/collection";
import type { BusinessCard, CardFields } from "@/types";
import { cardFields } from "@/utils/cardFields";
import { Failure } from "@/utils/failure";

type Navigation = Pick<StackProps<"card">, "navigation">;
type FormProps = Navigation & {
	start: CardFields;
	saved?: BusinessCard;
	uri?: string;
	unread?: boolean;
};

function CardForm({
	navigation,
	start,
	saved,
	uri,
	unread,
}: FormProps): ReactElement {
	const { t } = useTranslation();
	const [initial] = useState(() => tidyCard(start));
	const form = useForm({ defaultValues: initial });
	const values = useStore(form.store, (state) => state.values);
	const fields = tidyCard(values);
	const name = cardTitle(fields);
	const leave = useLeaveGuard(
		!saved || JSON.stringify(fields) !== JSON.stringify(initial),
	);

	async function save(): Promise<void> {
		if (saved) cards.update(saved.id, fields);
		else if (uri) await addCard(fields, uri);
		leave(() =>
			navigation.popTo("tabs", {
				screen: "documents",
				params: { shelf: "cards" },
			}),
		);
	}

	function share(): Promise<void> {
		if (!name) throw new Failure("emptyCard");
		return shareVCard(cardVCard(fields), name);
	}

	return (
		<>
			<Scroller>
				<View style={styles.photo}>
					<Photo uri={uri} name={saved?.imagePath} label={t("card.image")} />
				</View>
				{unread && (
					<View style={styles.unread}>
						<Message
							kind="warning"
							text={t("card.unread")}
							fix={{
								label: t("capture.retake"),
								onPress: () => navigation.replace("capture", { mode: "card" }),
							}}
						/>
					</View>
				)}
				<ContentFields
					id="card"
					specs={CARD_FORM}
					values={values}
					onChange={(field, value) =>
						form.setFieldValue(
							field as keyof CardFields,
							value as string | string[],
						)
					}
				/>
				{saved && (
					<DeleteRow
						name={name}
						onDelete={() =>
							deleteCard(saved).then(() => leave(navigation.goBack))
						}
					/>
				)}
			</Scroller>
			<ButtonBar
				main={
					<Button testID="save-card" label={t("common.save")} onPress={save} />
				}
			>
				<Button
					testID="share"
					kind="plain"
					icon="Share2"
					label={t("common.share")}
					onPress={share}
				/>
			</ButtonBar>
		</>
	);
}

function NewCard({
	navigation,
	uri,
}: Navigation & { uri: string }): ReactElement {
	const progress = useRecognition(async () => [{ uri }]);
	useTemporaryFile(uri);
	if (progress.state === "reading")
		return <ReadingStatus progress={progress} />;
	// A card that could not be read can still be typed in.
	const lines = progress.state === "done" ? progress.lines : [];
	return (
		<CardForm
			navigation={navigation}
			uri={uri}
			start={cardFields(lines)}
			unread={lines.length === 0}
		/>
	);
}

export function CardReview({
	navigation,
	route: { params },
}: StackProps<"card">): ReactElement {
	const { t } = useTranslation();
	const [saved] = useState(
		useRecord(cards, "id" in params ? params.id : undefined),
	);
	return (
		<Screen title={t("card.title")} onBack={navigation.goBack}>
			{"uri" in params && <NewCard navigation={navigation} uri={params.uri} />}
			{saved && (
				<CardForm navigation={navigation} start={saved} saved={saved} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create(({ colour, space, radius }) => ({
	photo: {
		height: 180,
		marginBottom: space.l,
		padding: space.m,
		borderRadius: radius,
		backgroundColor: colour.card,
	},
	unread: { marginBottom: space.l },
}));
