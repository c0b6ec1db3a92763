import type { ImportValues } from "@crewpost/core/imports/columns";
import type { ImportKind, ImportRow } from "@crewpost/core/imports/schemas";
import {
  formatDate,
  formatLocalTime,
  formatMoney,
  formatPhone,
  joinDetails
} from "../../../shared/i18n/format";
import { translateText } from "../../../shared/i18n/translation";
import { formatWeekdays } from "../../schedule/i18n/formatWeekdays";

type ScheduleValues = { days: number[] } & Record<"start" | "end" | "jobName" | "employeeName", string>;

/** Each returns a title and then lines of detail, which together show every value as it was read. */
const rowFormatters = {
  jobs: (job: ImportValues<"jobs">) => [
    job.name,
    joinDetails(`#${job.jobNumber}`, job.customer),
    job.address,
    [`${job.lat}, ${job.lng}`, job.geofenceMeters && `${job.geofenceMeters} m`, job.timezone]
      .filter(Boolean)
      .join("\n"),
    (["budgetAmount", "actualCost", "billedAmount"] as const)
      .flatMap((key) =>
        job[key] ? translateText(`imports.amounts.${key}`, { amount: formatMoney(job[key]) }) : []
      )
      .join("\n")
  ],
  people: ({ name, email, role, employeeNumber, phone, jobNumbers, customer }: ImportValues<"people">) => [
    name,
    joinDetails(translateText(`common.roles.${role}`), employeeNumber && `#${employeeNumber}`, customer),
    phone ? `${email}\n${formatPhone(phone)}` : email,
    jobNumbers && translateText("imports.jobNumbers", { list: jobNumbers.join(", ") })
  ],
  schedules: ({ employeeName, jobName, days, start, end }: ScheduleValues) => [
    employeeName,
    jobName,
    formatWeekdays(days),
    `${formatLocalTime(start)} – ${formatLocalTime(end)}`
  ],
  balances: ({
    employeeName,
    ptoHours,
    sickHours,
    asOf
  }: ImportValues<"balances"> & { employeeName: string }) => [
    employeeName,
    joinDetails(
      translateText("pay.balances.ptoSummary", { ptoHours }),
      translateText("pay.balances.sickSummary", { sickHours })
    ),
    asOf && translateText("pay.balances.asOf", { date: formatDate(asOf, "year") })
  ]
};

export function describeImportRow(
  kind: ImportKind,
  parsedValues: ImportRow["parsedValues"]
): (string | undefined)[] {
  return rowFormatters[kind](parsedValues as never);
}
