import { z } from "zod";
import { grants, roles } from "../api/access";
import { organisationSchema } from "../organisations/schemas";
import {
  createOptionalSchema,
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema
} from "../values/fields";

export const membershipFieldsSchema = z
  .object({
    name: nameSchema,
    role: z.enum(roles),
    /** Keys that the role can never hold are not stored. */
    grants: z.array(z.enum(grants)).max(100),
    jobIds: z.array(idSchema).max(5000),
    customerAccountId: createOptionalSchema(idSchema),
    employeeNumber: createOptionalSchema(createTextSchema(50)),
    phone: createOptionalSchema(phoneSchema)
  })
  .refine((fields) => fields.role !== "customer" || fields.customerAccountId !== null, {
    path: ["customerAccountId"],
    error: "required"
  });
export type MembershipFields = z.output<typeof membershipFieldsSchema>;

export const membershipInputSchema = membershipFieldsSchema.safeExtend({ id: idSchema, email: emailSchema });
export type MembershipInput = z.output<typeof membershipInputSchema>;

const membershipBaseSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  role: z.enum(roles),
  grants: z.array(z.enum(grants)),
  jobIds: z.array(idSchema),
  customerAccountId: idSchema.nullable(),
  employeeNumber: z.string().nullable()
});

/** A membership as its organisation's admins see it. */
export const membershipSchema = membershipBaseSchema.extend({
  email: z.string(),
  phone: z.string().nullable(),
  active: z.boolean(),
  invitedAt: instantSchema.nullable(),
  openedAt: instantSchema.nullable(),
  /** The user's own details; null until they have opened the membership. */
  userPhone: z.string().nullable(),
  userAddress: z.string().nullable()
});
export type Membership = z.output<typeof membershipSchema>;

/** A membership as its own user sees it. */
export const ownMembershipSchema = membershipBaseSchema.extend({
  userId: idSchema,
  organisation: organisationSchema
});
export type OwnMembership = z.output<typeof ownMembershipSchema>;

export const staffOptionSchema = membershipBaseSchema.pick({
  id: true,
  name: true,
  role: true,
  employeeNumber: true
});
