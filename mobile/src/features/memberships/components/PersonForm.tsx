import { defaultGrantsByRole, type Role, roles } from "@crewpost/core/api/access";
import { membershipRoutes } from "@crewpost/core/memberships/routes";
import { type Membership, membershipInputSchema } from "@crewpost/core/memberships/schemas";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import MultiSelectField from "../../../shared/forms/MultiSelectField";
import PillField from "../../../shared/forms/PillField";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { formatPhone } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Slot from "../../../shared/registry/Slot";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";
import CustomerAccountField from "../../customers/components/CustomerAccountField";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import CardColumns from "./CardColumns";
import GrantChecklist from "./GrantChecklist";
import PersonAccountCard from "./PersonAccountCard";

const blankPerson = {
  name: "",
  email: "",
  employeeNumber: "",
  phone: "",
  role: "employee" as const,
  grants: [...defaultGrantsByRole.employee],
  jobIds: [],
  customerAccountId: null
};

interface PersonFormProps {
  /** Undefined invites a new person. */
  membership: Membership | undefined;
}

export default function PersonForm({ membership }: PersonFormProps): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const { options: allJobOptions } = useJobOptions();
  const form = useSchemaForm({
    schema: membershipInputSchema,
    defaultValues: membership
      ? { ...membership, phone: formatPhone(membership.phone ?? "") }
      : { ...blankPerson, id: generateId() },
    async onSubmit(values) {
      // The picker hides other companies' jobs from a customer, so an earlier selection of them is dropped.
      const hiddenJobs = allJobOptions.filter(
        (job) => values.role === "customer" && job.customerAccountId !== values.customerAccountId
      );
      const body = {
        ...values,
        jobIds: values.jobIds.filter((jobId) => !hiddenJobs.some(({ id }) => id === jobId))
      };
      if (membership)
        await sendWrite(membershipRoutes.updateMembership, { params: { id: membership.id }, body });
      else await sendWrite(membershipRoutes.createMembership, { body });
      finishEditing(membership ? undefined : t("memberships.invitationSent", { email: body.email }));
    }
  });
  const [role, customerAccountId] = useWatch({ control: form.control, name: ["role", "customerAccountId"] });
  const isCustomer = role === "customer";
  const jobOptions = allJobOptions.filter(
    (job) => !isCustomer || job.customerAccountId === customerAccountId
  );

  function selectRole(selectedRole: Role): void {
    if (selectedRole === role) return;
    form.setValue("role", selectedRole, { shouldDirty: true });
    form.setValue("grants", [...defaultGrantsByRole[selectedRole]]);
  }

  return (
    <FormScreen
      isWide
      form={form}
      title={t(membership ? "memberships.edit" : "memberships.add")}
      subtitle={membership?.name}
      submitLabel={membership ? undefined : t("memberships.invite")}
    >
      <CardColumns>
        <View className="gap-3.5">
          <Card title={t("memberships.details")}>
            <FormField
              form={form}
              name="name"
              component={TextField}
              kind="name"
              label={t("memberships.name")}
            />
            {!membership && (
              <FormField
                form={form}
                name="email"
                component={TextField}
                kind="email"
                label={t("memberships.email")}
                hint={t("memberships.emailHint")}
              />
            )}
            <FormField
              form={form}
              name="phone"
              component={TextField}
              kind="phone"
              isOptional
              label={t("memberships.phone")}
            />
            {!isCustomer && (
              <FormField
                form={form}
                name="employeeNumber"
                component={TextField}
                kind="identifier"
                isOptional
                label={t("memberships.employeeNumber")}
                hint={t("memberships.employeeNumberHint")}
              />
            )}
          </Card>
          <Card title={t("memberships.roleAndJobs")}>
            <PillField
              label={t("memberships.role")}
              hint={role === "admin" ? t("memberships.adminJobsHint") : undefined}
              options={roles.map((value) => ({ value, label: t(`common.roles.${value}`) }))}
              value={role}
              onChange={selectRole}
            />
            {isCustomer && (
              <FormField
                form={form}
                name="customerAccountId"
                component={CustomerAccountField}
                label={t("memberships.customer")}
              />
            )}
            {role !== "admin" && (
              <FormField
                form={form}
                name="jobIds"
                component={MultiSelectField}
                options={jobOptions}
                label={t("memberships.jobs")}
                {...(isCustomer
                  ? { placeholder: t("memberships.allCustomerJobs") }
                  : { hint: t("memberships.staffJobsHint") })}
              />
            )}
          </Card>
        </View>
        <Card title={t("memberships.permissions")} subtitle={t("memberships.permissionsHint")}>
          <FormField form={form} name="grants" component={GrantChecklist} role={role} />
        </Card>
      </CardColumns>
      {membership && (
        <CardColumns>
          <PersonAccountCard membership={membership} />
          {membership.role !== "customer" && <Slot name="personEditor" employeeId={membership.id} />}
        </CardColumns>
      )}
    </FormScreen>
  );
}
