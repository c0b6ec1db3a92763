import type { InvoiceStatus } from "@crewpost/core/invoices/schemas";
import { addDays, createUtcDayjs } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { uploadInvoice } from "../api/uploadOfficeDocuments";
import { uploadFile } from "../files/uploadFiles";
import { type DemoSiteKey, demoTimeZone } from "./demoDirectory";
import { drawStatementPdf, formatStatementDate, type StatementLine, sumLines } from "./drawStatementPdf";
import type { Demo } from "./seedOrganisation";

/** `statuses` are those of the last three monthly invoices, oldest first. */
const contracts: { site: DemoSiteKey; service: string; feeCents: number; statuses: InvoiceStatus[] }[] = [
  {
    site: "tower",
    service: "Nightly janitorial and day porter",
    feeCents: 1_890_000,
    statuses: ["paid", "paid", "open"]
  },
  { site: "plaza", service: "Nightly janitorial", feeCents: 985_000, statuses: ["paid", "overdue", "open"] },
  {
    site: "clinic",
    service: "Clinic cleaning and disinfection",
    feeCents: 642_000,
    statuses: ["paid", "paid", "open"]
  },
  {
    site: "warehouse",
    service: "Gate and patrol security",
    feeCents: 2_840_000,
    statuses: ["paid", "paid", "open"]
  }
];

export async function seedInvoices({ admin, jobs, now }: Demo): Promise<void> {
  const monthStart = createUtcDayjs(getLocalDate(now, demoTimeZone)).startOf("month");
  let invoiceNumber = 2040;
  for (const monthIndex of [0, 1, 2]) {
    const date = monthStart.subtract(2 - monthIndex, "month").format("YYYY-MM-DD");
    for (const { site, service, feeCents, statuses } of contracts) {
      invoiceNumber += 1;
      const { id: jobId, name, customerName, address } = jobs[site];
      const extraHours = 4 + (invoiceNumber % 5) * 2;
      const lines: StatementLine[] = [
        [service, createUtcDayjs(addDays(date, -1)).format("MMMM YYYY"), feeCents],
        ["Extra work by ticket", `${extraHours} h × $42.50`, extraHours * 4250],
        ["Supplies", "At cost", 18_640 + (invoiceNumber % 7) * 2115]
      ];
      const content = await drawStatementPdf({
        title: `Invoice ${invoiceNumber}`,
        recipientLines: [customerName, name, address],
        facts: [
          `Issued ${formatStatementDate(date)}`,
          `Due ${formatStatementDate(addDays(date, 27))}`,
          "Payable by check or ACH"
        ],
        sections: { Services: lines },
        total: ["Total", sumLines(lines)]
      });
      await uploadInvoice(admin, jobId, {
        number: String(invoiceNumber),
        date,
        amount: (sumLines(lines) / 100).toFixed(2),
        status: statuses[monthIndex],
        fileId: await uploadFile(admin, content)
      });
    }
  }
}
