import type { EcLevel } from "@/codes/formats";
import type { Notice } from "@/codes/notice";

/** What a format is asked to hold. `bytes` is counted once for all of them. */
export type Candidate = { text: string; bytes: number; ecLevel: EcLevel };

/** The completed value that a format will carry, or the reason that it cannot. */
export type Verdict =
	| {
			problem?: undefined;
			value: string;
			/** The last digit of `value`, when it was computed and not typed. */
			addedDigit?: string;
			note?: Notice;
			warning?: Notice;
	  }
	| { problem: Notice };

export type Rule = (candidate: Candidate, label: string) => Verdict;
