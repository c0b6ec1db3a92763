import type { ImportValues } from "@crewpost/core/imports/columns";
import type { ImportKind, ImportRow } from "@crewpost/core/imports/schemas";
import {
  formatDate,
  formatLocalTime,
  formatMoney,
  formatPhone,
  formatWeekday,
  joinDetails
} from "../../../shared/i18n/format";
import { translateText } from "../../../shared/i18n/translation";

type ScheduleValues = { days: number[] } & Record<"start" | "end" | "jobName" | "employeeName", string>;

/** Each returns a title and then lines of detail, which together show every value as it was read. */
const rowFormatters = {
  jobs: (job: ImportValues<"jobs">) => [
    job.name,
    joinDetails(`#${job.jobNumber}`, job.customer),
    job.address,
    joinDetails(
      `${job.lat}, ${job.lng}`,
      !!job.geofenceMeters && `${job.geofenceMeters}\u00a0m`,
      job.timezone
    ),
    joinDetails(
      ...(["budgetAmount", "actualCost", "billedAmount"] as const).map(
        (key) => job[key] && translateText(`imports.amounts.${key}`, { amount: formatMoney(job[key]) })
      )
    )
  ],
  people: ({ name, email, role, employeeNumber, phone, jobNumbers, customer }: ImportValues<"people">) => [
    name,
    joinDetails(translateText(`common.roles.${role}`), employeeNumber && `#${employeeNumber}`, customer),
    joinDetails(email, phone && formatPhone(phone)),
    jobNumbers && translateText("imports.jobNumbers", { list: jobNumbers.join(", ") })
  ],
  schedules: ({ employeeName, jobName, days, start, end }: ScheduleValues) => [
    employeeName,
    jobName,
    days.map((weekday) => formatWeekday(weekday, "short")).join(", "),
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
): { title: string; subtitle: string } {
  const [title = "", ...lines] = rowFormatters[kind](parsedValues as never);
  return { title, subtitle: lines.filter(Boolean).join("\n") };
}
