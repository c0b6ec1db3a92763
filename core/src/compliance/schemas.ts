import { z } from "zod";
import { dateSchema, idSchema, nameSchema } from "../values/fields";
import { credentialStatuses } from "./credentialStatus";

export const credentialFieldsSchema = z.object({ name: nameSchema, expiresOn: dateSchema });

export const credentialInputSchema = credentialFieldsSchema.extend({ id: idSchema, employeeId: idSchema });

export const credentialSchema = credentialInputSchema.extend({
  /** On today's date in the organisation's zone. */
  status: z.enum(credentialStatuses)
});
export type Credential = z.output<typeof credentialSchema>;

export const employeeComplianceSchema = z.object({
  id: idSchema,
  name: z.string(),
  employeeNumber: z.string().nullable(),
  /** Earliest expiry first. */
  credentials: z.array(credentialSchema)
});
export type EmployeeCompliance = z.output<typeof employeeComplianceSchema>;
