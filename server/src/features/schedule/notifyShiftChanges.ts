import { getWeekStart } from "@crewpost/core/time/dates";
import { compareInstants } from "@crewpost/core/time/durations";
import { getLocalDate } from "@crewpost/core/time/zones";
import type { Language } from "@crewpost/core/values/fields";
import { groupBy } from "@crewpost/core/values/groupBy";
import { isAnyOf } from "../../shared/database/expressions";
import type { MemberContext } from "../../shared/http/bindRoute";
import { enqueueNotifications, type NotificationText } from "../../shared/push/notifyMembers";
import { selectUninvitedMembers } from "../memberships/invitations";
import { listEmployeeIds, listShiftVersions, type ShiftChange, type StoredShift } from "./shiftStore";
import { type DescribedShift, describeShift } from "./shiftTexts";

/** What a change means to one employee. */
interface Effect {
  employeeId: string;
  kind: "added" | "moved" | "removed";
  shift: StoredShift;
}

/** For one shift and for several. */
const titles = {
  en: {
    added: ["New shift", "New shifts"],
    moved: ["Your shift has a new time", "Your schedule has changed"],
    removed: ["Shift taken off your schedule", "Shifts taken off your schedule"]
  },
  es: {
    added: ["Turno nuevo", "Turnos nuevos"],
    moved: ["Tu turno cambió de hora", "Tu horario cambió"],
    removed: ["Se quitó un turno de tu horario", "Se quitaron turnos de tu horario"]
  }
} as const;

const laterShiftsText = {
  en: "This also applies to later shifts. Check your schedule.",
  es: "También afecta a turnos posteriores. Revisa tu horario."
};

function listEffects({ previous, current }: ShiftChange): Effect[] {
  const employeeId = current.status === "cancelled" ? null : current.employeeId;
  if (employeeId && employeeId === previous?.employeeId) {
    const isMoved = previous.start !== current.start || previous.end !== current.end;
    return isMoved ? [{ employeeId, kind: "moved", shift: current }] : [];
  }
  const effects: Effect[] = [];
  if (previous?.employeeId)
    effects.push({ employeeId: previous.employeeId, kind: "removed", shift: previous });
  if (employeeId) effects.push({ employeeId, kind: "added", shift: current });
  return effects;
}

function buildText(
  effects: readonly [Effect, ...Effect[]],
  shift: DescribedShift,
  language: Language
): NotificationText {
  const isUniform = effects.every(({ kind }) => kind === effects[0].kind);
  const [singleTitle, multipleTitle] = titles[language][isUniform ? effects[0].kind : "moved"];
  const description = describeShift(shift, language);
  return effects.length === 1
    ? { title: singleTitle, body: description }
    : { title: multipleTitle, body: `${description}. ${laterShiftsText[language]}` };
}

/**
 * Sends each employee other than the caller one push and mail, however many shifts changed. Past shifts send none, and
 * an imported person gets none before their invitation.
 */
export async function notifyShiftChanges(
  context: MemberContext,
  changes: readonly ShiftChange[],
  priority?: number
): Promise<void> {
  const { db, member, now } = context;
  const uninvitedMembers = await selectUninvitedMembers(context)
    .select("id")
    .where(isAnyOf("id", listEmployeeIds(listShiftVersions(changes))))
    .execute();
  const excludedIds = new Set([member, ...uninvitedMembers].map(({ id }) => id));
  const effects = changes
    .filter(({ previous, current }) => current.end > now || (previous !== null && previous.end > now))
    .flatMap(listEffects)
    .filter(({ employeeId }) => !excludedIds.has(employeeId));
  if (effects.length === 0) return;
  const jobs = await db
    .selectFrom("jobs")
    .select(["id", "name as jobName", "timezone"])
    .where(isAnyOf("id", [...new Set(effects.map(({ shift }) => shift.jobId))]))
    .execute();
  const jobsById = new Map(jobs.map((job) => [job.id, job]));

  const effectsByEmployeeId = groupBy(effects, ({ employeeId }) => employeeId);
  const notifications = [...effectsByEmployeeId].map(([employeeId, ownEffects]) => {
    ownEffects.sort((left, right) => compareInstants(left.shift.start, right.shift.start));
    const { shift } = ownEffects.find(({ kind }) => kind !== "removed") ?? ownEffects[0];
    const describedShift = { ...jobsById.get(shift.jobId), ...shift } as DescribedShift;
    const date = getLocalDate(shift.start, describedShift.timezone);
    return {
      orgId: member.orgId,
      membershipIds: [employeeId],
      text: {
        en: buildText(ownEffects, describedShift, "en"),
        es: buildText(ownEffects, describedShift, "es")
      },
      alsoByMail: true,
      screen: "OwnSchedule",
      params: { weekStart: getWeekStart(date, member.organisation.workweekStartDay) }
    };
  });
  await enqueueNotifications(context, notifications, priority);
}
