import type { z } from "zod";
import { jobFieldsSchema } from "../jobs/schemas";
import { benefitHoursSchema } from "../pay/schemas";
import { emailSchema, nameSchema, phoneSchema, timeZoneSchema } from "../values/fields";
import { moneySchema } from "../values/numbers";
import { codeCellSchema, codeListCellSchema, roleCellSchema } from "./cellSchemas";
import { dateCellSchema } from "./dateCellSchema";
import type { ImportKind } from "./schemas";
import { timeCellSchema } from "./timeCellSchema";
import { weekdaysCellSchema } from "./weekdaysCellSchema";

export interface Column {
  /** Parses a cell's text. The column is optional if the schema is. */
  schema: z.ZodType;
  /** Defaults to one line of text. A "date" is a date or a time of day; a "list" keeps its line breaks. */
  cellType?: "number" | "date" | "list";
  /** Other headings for the column. Case, accents, spaces and punctuation are ignored, and "#" reads as "number". */
  aliases?: string[];
  example: string;
}

/** Keyed by the column's name in camel case. */
export type ColumnSet = Record<string, Column>;
export type ColumnValues<Columns extends ColumnSet> = z.output<
  z.ZodObject<{ [Key in keyof Columns]: Columns[Key]["schema"] }>
>;

export function isColumnRequired({ schema }: Column): boolean {
  return schema.type !== "optional";
}

const { address, lat, lng, geofenceMeters } = jobFieldsSchema.shape;
const jobNumber = { schema: codeCellSchema, aliases: ["job no", "job id", "site number"], example: "0101" };
const employeeNumber = { schema: codeCellSchema, aliases: ["employee no", "employee id"], example: "0412" };
const customer = { schema: nameSchema, aliases: ["customer name", "client"], example: "Meridian Properties" };
const amount = { schema: moneySchema.optional(), cellType: "number" } as const;
const benefitHours = { schema: benefitHoursSchema, cellType: "number" } as const;

export const importColumns = {
  jobs: {
    jobNumber,
    name: { schema: nameSchema, aliases: ["job name", "site name"], example: "Adams Street Tower" },
    customer,
    address: { schema: address, aliases: ["site address"], example: "140 W Adams St, Chicago, IL" },
    lat: { schema: lat, cellType: "number", aliases: ["latitude"], example: "41.8796" },
    lng: { schema: lng, cellType: "number", aliases: ["longitude", "long", "lon"], example: "-87.6318" },
    geofenceMeters: {
      schema: geofenceMeters.unwrap().optional(),
      cellType: "number",
      aliases: ["geofence m", "geofence metres"],
      example: "150"
    },
    timezone: { schema: timeZoneSchema.optional(), example: "America/Chicago" },
    budgetAmount: { ...amount, aliases: ["budget"], example: "$18,500.00" },
    actualCost: { ...amount, example: "$14,212.40" },
    billedAmount: { ...amount, aliases: ["billed"], example: "$19,800.00" }
  },
  people: {
    name: { schema: nameSchema, aliases: ["full name", "employee name"], example: "María Peña" },
    email: { schema: emailSchema, aliases: ["email address"], example: "maria@example.com" },
    role: { schema: roleCellSchema, example: "employee" },
    employeeNumber: { ...employeeNumber, schema: codeCellSchema.optional() },
    phone: { schema: phoneSchema.optional(), aliases: ["phone number", "mobile"], example: "(312) 555-0142" },
    jobNumbers: {
      schema: codeListCellSchema.optional(),
      cellType: "list",
      aliases: ["job number"],
      example: "0101; 0102"
    },
    customer: { ...customer, schema: nameSchema.optional() }
  },
  schedules: {
    jobNumber,
    employeeNumber,
    days: { schema: weekdaysCellSchema, aliases: ["day", "weekdays"], example: "Mon-Fri" },
    start: { schema: timeCellSchema, cellType: "date", aliases: ["start time"], example: "10 PM" },
    end: { schema: timeCellSchema, cellType: "date", aliases: ["end time"], example: "6:30 AM" }
  },
  balances: {
    employeeNumber,
    ptoHours: { ...benefitHours, aliases: ["pto"], example: "46.5" },
    sickHours: { ...benefitHours, aliases: ["sick"], example: "18" },
    asOf: {
      schema: dateCellSchema.optional(),
      cellType: "date",
      aliases: ["as of date"],
      example: "2027-01-31"
    }
  }
} satisfies Record<ImportKind, ColumnSet>;

export type ImportValues<Kind extends ImportKind> = ColumnValues<(typeof importColumns)[Kind]>;
