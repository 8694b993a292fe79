import type { ScanPages } from "./shapes";

export const scanPages: ScanPages = null;
