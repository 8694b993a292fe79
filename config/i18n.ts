import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en, type Texts } from "@/i18n/en";
import { fr } from "@/i18n/fr";
import { deviceLanguages } from "@/services/device";
import { system } from "@/services/system";

declare module "i18next" {
	interface CustomTypeOptions {
		resources: { translation: Texts };
	}
}

const resources = { en: { translation: en }, fr: { translation: fr } };
const language = deviceLanguages().find((code) => code in resources) ?? "en";

// No text takes a `count`: plurals need Intl.PluralRules, which Hermes lacks.
i18next.use(initReactI18next).init({
	resources,
	lng: language,
	fallbackLng: "en",
	initAsync: false,
	interpolation: { escapeValue: false },
});
// i18next's own makes a new formatter for every new set of values, so on every keystroke.
const numbers = new Intl.NumberFormat(language);
i18next.services.formatter?.add("number", (value: number) =>
	numbers.format(value),
);
system.setLanguage(language);
