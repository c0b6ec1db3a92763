import { randomUUID } from "node:crypto";
import { type CustomerAccount, customerAccountTopic } from "@crewpost/core/customers/routes";
import { groupBy } from "@crewpost/core/values/groupBy";
import { foldText } from "@crewpost/core/values/text";
import { insertRows } from "../../shared/database/bulkWrites";
import type { MemberContext } from "../../shared/http/bindRoute";
import type { ErrorReporter } from "./importPlan";

export interface CustomerMatcher {
  /** Returns the account with this name, or plans one. Of several with the name, only `currentId` is certain. */
  matchAccount(
    name: string,
    currentId: string | null | undefined,
    reportError: ErrorReporter
  ): CustomerAccount;
  listNewNames(): string[];
  insertNewAccounts(): Promise<void>;
}

/** "Meridian, Inc." and "MERIDIAN INC" are one company. */
function simplifyName(name: string): string {
  return foldText(name.normalize("NFKC")).replace(/[\s.,'’\p{Cf}]/gu, "");
}

export async function loadCustomerMatcher({
  db,
  member,
  publishChange
}: MemberContext): Promise<CustomerMatcher> {
  const { orgId } = member;
  const accounts = await db
    .selectFrom("customerAccounts")
    .select(["id", "name"])
    .where("orgId", "=", orgId)
    .execute();
  const accountsByName = groupBy(accounts, ({ name }) => simplifyName(name));
  const newAccounts: (CustomerAccount & { orgId: string })[] = [];

  function planAccount(name: string): CustomerAccount {
    const account = { id: randomUUID(), orgId, name };
    newAccounts.push(account);
    accountsByName.set(simplifyName(name), [account]);
    return account;
  }

  return {
    matchAccount(name, currentId, reportError) {
      const similarAccounts = accountsByName.get(simplifyName(name)) ?? [];
      const exactAccounts = similarAccounts.filter((account) => account.name === name);
      const candidates = exactAccounts.length > 0 ? exactAccounts : similarAccounts;
      const currentAccount = candidates.find(({ id }) => id === currentId);
      if (!currentAccount && candidates.length > 1)
        reportError({ column: "customer", code: "ambiguous_customer", value: name });
      return currentAccount ?? candidates[0] ?? planAccount(name);
    },
    listNewNames: () => newAccounts.map(({ name }) => name),
    async insertNewAccounts() {
      await insertRows(db, "customerAccounts", newAccounts);
      publishChange(customerAccountTopic);
    }
  };
}
