import { type Expression, type RawBuilder, sql } from "kysely";

/**
 * A subquery for the ids of the staff assigned to one of `jobIds`, and of the customers who have one in scope.
 * A customer without assignments has every job of their account.
 */
export function selectJobMemberIds(jobIds: readonly string[] | Expression<string[]>): RawBuilder<string> {
  return sql`(
    select assignee.id from jobs
    join membership_jobs on membership_jobs.job_id = jobs.id
    join memberships assignee on assignee.id = membership_jobs.membership_id
    where jobs.id = any(${jobIds}::uuid[])
      and (assignee.role <> 'customer' or assignee.customer_account_id = jobs.customer_account_id)
    union all
    select customer.id from jobs
    join memberships customer on customer.customer_account_id = jobs.customer_account_id
    where jobs.id = any(${jobIds}::uuid[])
      and not exists (select from membership_jobs where membership_id = customer.id))`;
}
