import { t } from "i18next";
import { Component, type ReactNode } from "react";
import { Button } from "./ui/Button";
import { Empty } from "./ui/Empty";
import { Screen } from "./ui/Screen";

type Props = { children: ReactNode; onLeave?(): void };

/** Catches a screen that throws, and shows a way back. The error is not logged. */
export class ScreenGuard extends Component<Props, { broken: boolean }> {
	override state = { broken: false };

	static getDerivedStateFromError(): { broken: boolean } {
		return { broken: true };
	}

	override render(): ReactNode {
		const { children, onLeave } = this.props;
		if (!this.state.broken) return children;
		const recover = (): void => {
			onLeave?.();
			this.setState({ broken: false });
		};
		return (
			<Screen>
				<Empty
					icon="CircleAlert"
					title={t("crash.title")}
					body={t("crash.body")}
				>
					<Button
						testID="recover"
						label={t(onLeave ? "common.back" : "crash.retry")}
						onPress={recover}
					/>
				</Empty>
			</Screen>
		);
	}
}
