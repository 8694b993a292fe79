import type { BusinessCard, CardFields } from "@/types";
import { createCollection, isText, isTextList, stamp } from "./collection";
import { deleteWithImages, imageName, saveWithImages } from "./images";

export const cards = createCollection<BusinessCard>(
	"cards",
	(card) =>
		[
			card.id,
			card.createdAt,
			card.imagePath,
			card.fullName,
			card.company,
			card.jobTitle,
			card.website,
			card.address,
		].every(isText) && [card.phones, card.emails].every(isTextList),
);

export function addCard(fields: CardFields, uri: string): Promise<void> {
	const fresh = stamp();
	const name = imageName(fresh.id);
	return saveWithImages([{ uri, name }], () =>
		cards.add({ ...fields, ...fresh, imagePath: name }),
	);
}

export const deleteCard = ({ id, imagePath }: BusinessCard): Promise<void> =>
	deleteWithImages([imagePath], () => cards.remove([id]));
