import "./plural-rules";
import { use as addPlugin } from "i18next";
import { initReactI18next } from "react-i18next";
import { account } from "./ar/account";
import { activity } from "./ar/activity";
import { alerts } from "./ar/alerts";
import { common } from "./ar/common";
import { energy } from "./ar/energy";
import { errors } from "./ar/errors";
import { home } from "./ar/home";
import { locations } from "./ar/locations";
import { modes } from "./ar/modes";
import { pairing } from "./ar/pairing";
import { runs } from "./ar/runs";
import { schedules } from "./ar/schedules";
import { strip } from "./ar/strip";
import { stripEditor } from "./ar/strip-editor";
import { validation } from "./ar/validation";

export const translation = {
  account,
  activity,
  alerts,
  common,
  energy,
  errors,
  home,
  locations,
  modes,
  pairing,
  runs,
  schedules,
  strip,
  stripEditor,
  validation,
} as const;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void addPlugin(initReactI18next).init({
  lng: "ar",
  fallbackLng: false,
  resources: { ar: { translation } },
  initAsync: false,
  // React renders text as text; HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export { t } from "i18next";
