import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ButtonBar } from "@/components/ui/ButtonBar";

type Props = {
	onSave(): unknown;
	/** Given after a failed save, so that the code can still leave as a file. */
	onShare?(): unknown;
	/** Given during an edit. */
	onCancel?(): unknown;
};

export const SaveBar = memo(function SaveBar({
	onSave,
	onShare,
	onCancel,
}: Props): ReactElement {
	const { t } = useTranslation();
	return (
		<>
			{onShare && (
				<ButtonBar
					main={
						<Button
							testID="share-png"
							kind="plain"
							icon="Share2"
							label={t("code.sharePng")}
							onPress={onShare}
						/>
					}
				/>
			)}
			<ButtonBar
				main={
					<Button testID="save" label={t("common.save")} onPress={onSave} />
				}
			>
				{onCancel && (
					<Button
						testID="cancel-edit"
						kind="plain"
						label={t("common.cancel")}
						onPress={onCancel}
					/>
				)}
			</ButtonBar>
		</>
	);
});
