import { create } from "zustand";

export type Question = {
	title: string;
	body: string;
	/** The label of the button that says yes. */
	action: string;
	danger?: boolean;
};

type State = { open: (Question & { answer(yes: boolean): void }) | null };

export const useQuestion = create<State>(() => ({ open: null }));

/** Shows the dialog. A question that is still open counts as cancelled. */
export function ask(question: Question): Promise<boolean> {
	useQuestion.getState().open?.answer(false);
	return new Promise((resolve) => {
		const answer = (yes: boolean): void => {
			useQuestion.setState({ open: null });
			resolve(yes);
		};
		useQuestion.setState({ open: { ...question, answer } });
	});
}
