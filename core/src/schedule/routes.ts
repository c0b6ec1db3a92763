import { allowCustomers, allowMembers, allowStaff } from "../api/access";
import { defineRoute, type Topic } from "../api/route";
import { shiftInputSchema, shiftSchema } from "./schemas";

export const shiftTopic: Topic = {
  name: "shifts",
  access: [
    ...allowStaff("schedule.manage", "time.manage", "replacements"),
    ...allowMembers("attendance.view"),
    ...allowCustomers("jobs.view")
  ]
};

/** Reaches only the employees whose shifts changed. */
export const ownShiftTopic: Topic = { name: "ownShifts", access: [] };

export const scheduleRoutes = {
  createShift: defineRoute({
    method: "POST",
    path: "/shifts",
    summary: "Creates a shift, which is open if it has no employee",
    access: allowStaff("schedule.manage"),
    body: shiftInputSchema,
    status: 201,
    idempotent: true,
    response: shiftSchema,
    topics: [shiftTopic, ownShiftTopic]
  })
};
