import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { contents, linesOf, readContent, titleOf } from "@/codes/content";
import { symbologies } from "@/codes/symbologies";
import { ContentLines } from "@/components/ContentLines";
import { CopyRow } from "@/components/CopyRow";
import { FavouriteRow } from "@/components/FavouriteRow";
import { ActionRow } from "@/components/ui/ActionRow";
import { IconButton } from "@/components/ui/IconButton";
import { Words } from "@/components/ui/Words";
import { removeFromHistory } from "@/hooks/history";
import { attempt } from "@/hooks/notify";
import { openLink } from "@/hooks/offers";
import { useLatest } from "@/hooks/useLatest";
import { sharing } from "@/services/sharing";
import { useRecord } from "@/stores/collection";
import { scans } from "@/stores/scans";
import { currentSettings } from "@/stores/settings";
import type { ScanRecord } from "@/types";
import { headline } from "@/utils/text";
import { OfferRow } from "./OfferRow";

type Props = { scan: ScanRecord; fresh: boolean; onClose(): void };

export function CodeResult({ scan, fresh, onClose }: Props): ReactElement {
	const { t } = useTranslation();
	const stored = useRecord(scans, scan.id);
	const { rawValue } = scan;
	const reading = readContent(rawValue);
	const offer = contents[reading.type].offer?.(reading.fields, rawValue);
	// A link's start can pose as another host, so its title is the host that opens.
	const name =
		offer?.kind === "openLink" ? offer.host : headline(titleOf(reading), 120);

	const autoOpen = useLatest(() => {
		if (
			fresh &&
			offer?.kind === "openLink" &&
			currentSettings().autoOpenLinks
		) {
			attempt(() => openLink(offer, true));
		}
	});
	useEffect(autoOpen, [autoOpen]);

	return (
		<View style={styles.body}>
			<View style={styles.head}>
				<View style={styles.titles}>
					<Words
						kind={name.length > 28 ? "strong" : "title"}
						role="heading"
						numberOfLines={offer?.kind === "openLink" ? undefined : 3}
					>
						{name || t(`type.${reading.type}`)}
					</Words>
					<Words kind="small" tone="quiet">
						<Words testID="result-format" kind="small" tone="quiet">
							{symbologies[scan.format].label}
						</Words>
						{" · "}
						<Words testID="result-type" kind="small" tone="quiet">
							{t(`type.${reading.type}`)}
						</Words>
					</Words>
				</View>
				<IconButton
					testID="close"
					icon="X"
					label={t("common.close")}
					onPress={onClose}
					style={styles.close}
				/>
			</View>
			<ContentLines testID="result-fields" lines={linesOf(reading)} />
			<View style={styles.actions}>
				{offer && <OfferRow offer={offer} name={name} />}
				<CopyRow text={rawValue} />
				<ActionRow
					testID="share"
					icon="Share2"
					label={t("common.share")}
					onPress={() => sharing.shareText(rawValue, name)}
				/>
				{stored && (
					<>
						<FavouriteRow
							value={stored.favourite}
							onChange={(favourite) => scans.update(scan.id, { favourite })}
						/>
						<ActionRow
							testID="delete"
							icon="Trash"
							danger
							label={t("common.delete")}
							onPress={() =>
								removeFromHistory("scanned", [scan.id]).then(onClose)
							}
						/>
					</>
				)}
			</View>
			<View>
				<Words kind="small" tone="hint">
					{t("common.rawValue")}
				</Words>
				<Words testID="result-raw" kind="small" selectable>
					{rawValue}
				</Words>
			</View>
		</View>
	);
}

const styles = StyleSheet.create(({ colour, space }, runtime) => ({
	body: {
		gap: space.m,
		paddingHorizontal: space.l,
		paddingBottom: space.l + runtime.insets.bottom,
	},
	head: { flexDirection: "row", alignItems: "flex-start" },
	titles: { flex: 1, gap: space.xs, paddingTop: space.s },
	close: { marginRight: -10 },
	actions: {
		borderTopWidth: 1,
		borderBottomWidth: 1,
		borderColor: colour.chosen,
	},
}));
