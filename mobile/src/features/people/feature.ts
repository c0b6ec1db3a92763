import type { AppFeature } from "../../shared/registry/appFeature";
import PeopleScreen from "./screens/PeopleScreen";

export const peopleFeature: AppFeature = {
  tabs: [{ key: "People", access: [], slot: "people", component: PeopleScreen }]
};
