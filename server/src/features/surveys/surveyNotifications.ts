import type { Role } from "@crewpost/core/api/access";
import type { Survey } from "@crewpost/core/surveys/schemas";
import { isSurveyOpen } from "@crewpost/core/surveys/surveyRules";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";
import { selectPendingRecipients } from "./surveyRecipients";

interface Recipient {
  id: string;
  role: Role;
}

/** The people who can answer `survey` now. */
export async function listPendingRecipients(
  { db, member, now }: MemberContext,
  survey: Survey
): Promise<Recipient[]> {
  if (!isSurveyOpen(survey, now, member.organisation.timezone)) return [];
  return selectPendingRecipients(db, survey).select(["id", "role"]).execute();
}

/** Customers are also mailed, because they open the app rarely. Staff find the survey on Today at their next shift. */
export async function notifyRecipients(
  context: MemberContext,
  survey: Survey,
  recipients: Recipient[]
): Promise<void> {
  const { orgId, organisation } = context.member;
  for (const isCustomer of [false, true]) {
    await notifyMembers(context, {
      orgId,
      membershipIds: recipients
        .filter(({ role }) => (role === "customer") === isCustomer)
        .map(({ id }) => id),
      alsoByMail: isCustomer,
      screen: "SurveyRunner",
      params: { surveyId: survey.id },
      text: {
        en: { title: `Survey from ${organisation.name}`, body: survey.title },
        es: { title: `Encuesta de ${organisation.name}`, body: survey.title }
      }
    });
  }
}
