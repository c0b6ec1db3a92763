import { payRoutes } from "@crewpost/core/pay/routes";
import type { PayPeriod } from "@crewpost/core/pay/schemas";
import { addDays, getWeekStart } from "@crewpost/core/time/dates";
import { getLocalDate } from "@crewpost/core/time/zones";
import { uploadPayDocument } from "../api/uploadOfficeDocuments";
import { uploadFile } from "../files/uploadFiles";
import { demoTimeZone } from "./demoDirectory";
import {
  drawStatementPdf,
  formatCents,
  formatStatementDate,
  type Statement,
  type StatementLine,
  sumLines
} from "./drawStatementPdf";
import type { Demo } from "./seedOrganisation";

const taxes = [
  { name: "Federal income tax", percent: 7.4, w2Box: 2 },
  { name: "Social Security tax", percent: 6.2, w2Box: 4 },
  { name: "Medicare tax", percent: 1.45, w2Box: 6 },
  { name: "Illinois income tax", percent: 4.95, w2Box: 17 }
];

type PayStatement = Omit<Statement, "recipientLines"> & PayPeriod;

function buildPayStub(periodEnd: string, hours: number, rateCents: number): PayStatement {
  const buildEarning = (name: string, paidHours: number, cents: number): StatementLine => [
    name,
    `${paidHours} h × ${formatCents(cents)}`,
    paidHours * cents
  ];
  const earnings = [buildEarning("Regular", Math.min(hours, 80), rateCents)];
  if (hours > 80) earnings.push(buildEarning("Overtime", hours - 80, rateCents * 1.5));
  const deductions = taxes.map(({ name, percent }): StatementLine => [
    name,
    `${percent}%`,
    -Math.round((sumLines(earnings) * percent) / 100)
  ]);
  return {
    kind: "paystub",
    period: periodEnd,
    title: "Pay stub",
    facts: [
      `${formatStatementDate(addDays(periodEnd, -13))} to ${formatStatementDate(periodEnd)}`,
      "Paid by direct deposit"
    ],
    sections: { Earnings: earnings, Deductions: deductions },
    total: ["Net pay", sumLines([...earnings, ...deductions])]
  };
}

function buildTaxSummary(taxYear: string, wageCents: number): PayStatement {
  return {
    kind: "w2",
    period: taxYear,
    title: "W-2 summary",
    facts: [`Tax year ${taxYear}`, "Employer ID 00-0000000"],
    sections: {
      Wages: [
        ["Wages, tips, other compensation", "Box 1", wageCents],
        ["Social Security wages", "Box 3", wageCents],
        ["Medicare wages and tips", "Box 5", wageCents]
      ],
      Withheld: taxes.map(({ name, percent, w2Box }) => [
        name,
        `Box ${w2Box}`,
        Math.round((wageCents * percent) / 100)
      ])
    }
  };
}

/** Everyone gets balances and the latest pay stub. The test logins also get earlier stubs and a W-2. */
export async function seedPay({ admin, supervisor, employee, guard, crew, now }: Demo): Promise<void> {
  const today = getLocalDate(now, demoTimeZone);
  const latestPeriodEnd = addDays(getWeekStart(today, 1), -8);
  const taxYear = String(Number(today.slice(0, 4)) - 1);
  const { items: staff } = await admin.call(payRoutes.listBalances, { query: {} });

  for (const [index, { id, name, employeeNumber }] of staff.entries()) {
    const assignment = crew.find((member) => member.id === id)?.assignment;
    const hours = assignment ? assignment.weekdays.length * assignment.durationHours * 2 : 80;
    const rateCents = assignment ? 1900 + (index % 4) * 50 : 3100;
    const statements = [buildPayStub(latestPeriodEnd, hours, rateCents)];
    if ([admin, supervisor, employee, guard].some((login) => login.id === id)) {
      statements.unshift(
        buildTaxSummary(taxYear, hours * rateCents * 26),
        buildPayStub(addDays(latestPeriodEnd, -28), hours - 8, rateCents),
        buildPayStub(addDays(latestPeriodEnd, -14), hours + 4, rateCents)
      );
    }
    const recipientLines = [name, employeeNumber ? `Employee ${employeeNumber}` : "Office"];
    for (const { kind, period, ...statement } of statements) {
      const fileId = await uploadFile(admin, await drawStatementPdf({ ...statement, recipientLines }));
      await uploadPayDocument(admin, id, { kind, period, fileId, fileName: `${employeeNumber ?? name}.pdf` });
    }
    await admin.call(payRoutes.setBalance, {
      params: { employeeId: id },
      body: {
        ptoHours: String(12 + ((index * 23) % 57) + (index % 2) / 2),
        sickHours: String(8 + ((index * 7) % 31)),
        asOf: latestPeriodEnd
      }
    });
  }
}
