import { invoiceRoutes } from "@crewpost/core/invoices/routes";
import { invoiceInputSchema } from "@crewpost/core/invoices/schemas";
import type { ReactNode } from "react";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import SelectField from "../../../shared/forms/SelectField";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import { useScreenParams } from "../../../shared/registry/navigation";
import { useToday } from "../../../shared/session/useCurrentWeekStart";
import Card from "../../../shared/ui/Card";
import { generateId } from "../../../shared/utils/generateId";
import { useJobOptions } from "../../jobs/api/useJobOptions";
import InvoicePdfField from "../components/InvoicePdfField";
import InvoiceStatusField from "../components/InvoiceStatusField";

export default function InvoiceUploadScreen(): ReactNode {
  const t = useTranslate();
  const sendWrite = useApiWrite();
  const finishEditing = useFinishEditing();
  const { jobId = "" } = useScreenParams<"InvoiceUpload">();
  const { options: jobOptions } = useJobOptions();
  const form = useSchemaForm({
    schema: invoiceInputSchema,
    defaultValues: {
      id: generateId(),
      fileId: "",
      jobId,
      number: "",
      date: useToday(),
      amount: "",
      status: "open"
    },
    async onSubmit(body) {
      await sendWrite(invoiceRoutes.createInvoice, { body });
      finishEditing();
    }
  });
  return (
    <FormScreen form={form} title={t("invoices.upload")}>
      <Card>
        <FormField
          form={form}
          name="fileId"
          component={InvoicePdfField}
          label={t("invoices.pdf")}
          hint={t("invoices.pdfHint")}
        />
        <FormField
          form={form}
          name="jobId"
          component={SelectField}
          options={jobOptions}
          label={t("invoices.job")}
          hint={t("invoices.jobHint")}
        />
        <FormField
          form={form}
          name="number"
          component={TextField}
          kind="identifier"
          label={t("invoices.number")}
        />
        <FormField
          form={form}
          name="amount"
          component={TextField}
          kind="decimal"
          label={t("invoices.amount")}
        />
        <FormField form={form} name="date" component={DateTimeField} mode="date" label={t("invoices.date")} />
        <FormField form={form} name="status" component={InvoiceStatusField} />
      </Card>
    </FormScreen>
  );
}
