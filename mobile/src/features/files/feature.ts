import { allowMembers } from "@crewpost/core/api/access";
import { en } from "../../shared/files/i18n/en";
import { es } from "../../shared/files/i18n/es";
import { PickerRecovery } from "../../shared/files/pickerRecovery";
import { deleteTemporaryFiles } from "../../shared/files/temporaryFiles";
import type { AppFeature } from "../../shared/registry/appFeature";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    files: typeof en;
  }
}

export const filesFeature: AppFeature = {
  translations: { files: { en, es } },
  backgroundTasks: [{ access: allowMembers(), component: PickerRecovery }],
  signOutHandlers: [deleteTemporaryFiles]
};
