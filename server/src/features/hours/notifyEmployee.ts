import type { Language } from "@crewpost/core/values/fields";
import type { MemberContext } from "../../shared/http/bindRoute";
import { notifyMembers } from "../../shared/push/notifyMembers";

const titles = {
  edited: { en: "Your hours were changed", es: "Cambiaron tus horas" },
  accepted: { en: "Your time correction was accepted", es: "Aceptaron tu corrección de horas" },
  declined: { en: "Your time correction was declined", es: "Rechazaron tu corrección de horas" }
} satisfies Record<string, Record<Language, string>>;

/** Tells an employee who changed their time or answered their correction, and why. */
export function notifyEmployee(
  context: MemberContext,
  kind: keyof typeof titles,
  { employeeId, date, reason }: { employeeId: string; date: string; reason: string }
): Promise<void> {
  const { member } = context;
  const body = `${member.name}: ${reason}`;
  return notifyMembers(context, {
    orgId: member.orgId,
    membershipIds: employeeId === member.id ? [] : [employeeId],
    text: { en: { title: titles[kind].en, body }, es: { title: titles[kind].es, body } },
    screen: "MyHours",
    params: { weekStart: date }
  });
}
