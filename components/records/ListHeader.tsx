import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "@/components/ui/Icon";
import { Pills } from "@/components/ui/Pills";
import { TextField } from "@/components/ui/TextField";
import { theme } from "@/constants/theme";
import type { Texts } from "@/i18n/en";

type Props<S> = {
	segments: readonly S[];
	segment: S;
	query: string;
	/** At the end of the search field. */
	filter?: ReactNode;
	onSegment(segment: NoInfer<S>): void;
	onQuery(query: string): void;
};

const MAX_QUERY = 500;

/** Segments over a search field. */
export function ListHeader<S extends keyof Texts["segment"]>({
	segments,
	segment,
	query,
	filter,
	onSegment,
	onQuery,
}: Props<S>): ReactElement {
	const { t } = useTranslation();
	return (
		<View style={styles.header}>
			<Pills
				id="segment"
				role="tab"
				label={t("common.show")}
				values={segments}
				chosen={segment}
				labelOf={(each) => t(`segment.${each as keyof Texts["segment"]}`)}
				onChoose={onSegment}
			/>
			<View style={styles.search}>
				<TextField
					testID="search"
					bare
					label={t("common.search")}
					placeholder={t("common.search")}
					input="exact"
					limit={MAX_QUERY}
					room={theme.space.s}
					value={query}
					onChange={onQuery}
					leading={
						<View style={styles.glass}>
							<Icon name="Search" size={18} colour={theme.colour.hint} />
						</View>
					}
					trailing={filter}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create(({ space }) => ({
	header: { paddingHorizontal: space.l },
	search: { marginTop: space.s },
	glass: { marginLeft: space.m, marginRight: -space.s },
}));
