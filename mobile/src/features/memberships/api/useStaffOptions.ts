import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import type { Option } from "../../../shared/ui/PillGroup";

/** The active staff in the member's scope, as a picker's options. */
export function useStaffOptions(): Option<string>[] {
  const t = useTranslate();
  const staff = useCompleteList(membershipRoutes.listStaffOptions, { query: {} }).data?.items ?? [];
  return staff.map(({ id, name, role, employeeNumber }) => ({
    value: id,
    label: name,
    description: joinDetails(t(`common.roles.${role}`), employeeNumber && `#${employeeNumber}`)
  }));
}
