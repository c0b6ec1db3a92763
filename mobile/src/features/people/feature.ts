import type { AppFeature } from "../../shared/registry/appFeature";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import PeopleScreen from "./screens/PeopleScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    people: typeof en;
  }
}

export const peopleFeature: AppFeature = {
  translations: { people: { en, es } },
  tabs: [{ key: "People", access: [], slot: "people", component: PeopleScreen }]
};
