import { createNotFoundError } from "@crewpost/core/api/errors";
import type { Page, PageQuery } from "@crewpost/core/api/list";
import type { ReceivedOffer } from "@crewpost/core/replacements/schemas";
import type { SelectQueryBuilder } from "kysely";
import { fetchPage } from "../../shared/database/fetchPage";
import type { DB } from "../../shared/database/schema.generated";
import type { MemberContext } from "../../shared/http/bindRoute";

interface StoredOffer extends ReceivedOffer {
  jobId: string;
  createdBy: string;
}

function selectReceivedOffers({
  db,
  member
}: MemberContext): SelectQueryBuilder<
  DB,
  "replacementOfferRecipients" | "replacementOffers" | "shifts" | "jobs",
  StoredOffer
> {
  return db
    .selectFrom("replacementOfferRecipients")
    .innerJoin("replacementOffers", "replacementOffers.id", "offerId")
    .innerJoin("shifts", "shifts.id", "shiftId")
    .innerJoin("jobs", "jobs.id", "jobId")
    .select([
      "replacementOffers.id",
      "replacementOffers.status",
      "createdBy",
      "shiftId",
      "startAt as start",
      "endAt as end"
    ])
    .select(["jobId", "jobs.name as jobName", "jobs.address as jobAddress", "jobs.timezone"])
    .where("replacementOfferRecipients.employeeId", "=", member.id);
}

export function getReceivedOffer(context: MemberContext, id: string): Promise<StoredOffer> {
  return selectReceivedOffers(context)
    .where("offerId", "=", id)
    .executeTakeFirstOrThrow(() => createNotFoundError("replacement offer", id));
}

/** A filled offer stays listed, so that someone who opens the app from its mail learns that the shift is covered. */
export function listReceivedOffers(
  context: MemberContext,
  pageQuery: PageQuery
): Promise<Page<ReceivedOffer>> {
  const offers = selectReceivedOffers(context)
    .where("isDismissed", "=", false)
    .where("replacementOffers.status", "<>", "expired")
    .where("startAt", ">", context.now)
    .where("shifts.employeeId", "is distinct from", context.member.id);
  return fetchPage(offers, pageQuery, ["startAt", "replacementOffers.id"]);
}
