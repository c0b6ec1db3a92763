import type { ServerFeature } from "../../shared/feature";
import { profileHandlers } from "./profileHandlers";
import { signInHandlers } from "./signInHandlers";
import { deleteExpiredCredentialsTask, sendEmailChangeLinkTask, sendMagicLinkTask } from "./tasks";

export const accountsFeature: ServerFeature = {
  routes: [...signInHandlers, ...profileHandlers],
  tasks: [sendMagicLinkTask, sendEmailChangeLinkTask, deleteExpiredCredentialsTask],
  constraintErrors: { users_email_key: { code: "email_taken" } }
};
