import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Offer } from "@/codes/content/shape";
import { CopyRow } from "@/components/CopyRow";
import { ActionRow } from "@/components/ui/ActionRow";
import { openLink, shareVCard } from "@/hooks/offers";
import { currentSettings } from "@/stores/settings";

type Props = { offer: Offer; name: string };

/** The content type's own action. */
export function OfferRow({ offer, name }: Props): ReactElement {
	const { t } = useTranslation();
	const label = t(`result.${offer.kind}`);
	switch (offer.kind) {
		case "openLink":
			return (
				<ActionRow
					testID="open-link"
					icon="ExternalLink"
					label={label}
					onPress={() => openLink(offer, currentSettings().confirmLinks)}
				/>
			);
		case "searchProduct":
			return (
				<ActionRow
					testID="search-product"
					icon="Search"
					label={label}
					onPress={() => openLink(offer, false)}
				/>
			);
		case "copyPassword":
			return (
				<CopyRow
					testID="copy-password"
					icon="KeyRound"
					label={label}
					text={offer.password}
				/>
			);
		case "addContact":
			return (
				<ActionRow
					testID="add-contact"
					icon="UserPlus"
					label={label}
					onPress={() => shareVCard(offer.vCard, name)}
				/>
			);
	}
}
