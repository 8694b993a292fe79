import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { confirmDiscard } from "@/hooks/notify";

/** Asks before unsaved work is left. Gives a way to leave without the question. */
export function useLeaveGuard(unsaved: boolean): (leave: () => void) => void {
	const navigation = useNavigation();
	const settled = useRef(false);
	usePreventRemove(unsaved, async ({ data }) => {
		if (settled.current || (await confirmDiscard()))
			navigation.dispatch(data.action);
	});
	return (leave) => {
		settled.current = true;
		leave();
	};
}
