import { HttpError } from "@crewpost/core/api/errors";
import { payDocumentKinds, payPeriodSchema } from "@crewpost/core/pay/schemas";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import DateTimeField from "../../../shared/forms/DateTimeField";
import FormField from "../../../shared/forms/FormField";
import FormScreen from "../../../shared/forms/FormScreen";
import PillField from "../../../shared/forms/PillField";
import TextField from "../../../shared/forms/TextField";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import ProgressBar from "../../../shared/ui/ProgressBar";
import { type PayFile, usePayBatchUpload } from "../api/usePayBatchUpload";
import PayFilesField from "../components/PayFilesField";

const batchSchema = payPeriodSchema.safeExtend({
  files: z
    .array(z.custom<PayFile>())
    .refine((files) => files.length > 0, "pay_files_required")
    .refine((files) => files.every(({ employeeId }) => employeeId), "pay_files_unassigned")
});

export default function PayUploadScreen(): ReactNode {
  const t = useTranslate();
  const finishEditing = useFinishEditing();
  const { progress, uploadBatch } = usePayBatchUpload();
  const form = useSchemaForm({
    schema: batchSchema,
    defaultValues: { kind: "paystub", period: "", files: [] },
    async onSubmit({ files, ...period }): Promise<void> {
      const remainingFiles = await uploadBatch(period, files);
      if (remainingFiles.length === 0)
        return finishEditing(t("pay.upload.finished", { count: files.length }));
      form.setValue("files", remainingFiles);
      throw new HttpError(
        400,
        "pay_files_remaining",
        `${remainingFiles.length} of ${files.length} files were not stored`
      );
    }
  });
  const [kind, files] = useWatch({ control: form.control, name: ["kind", "files"] });
  const periodProps = { form, name: "period", label: t(`pay.kinds.${kind}.period`) } as const;
  return (
    <FormScreen
      form={form}
      title={t("pay.upload.title")}
      submitLabel={
        files.length > 0 ? t("pay.upload.submit", { count: files.length }) : t("pay.upload.submitNone")
      }
    >
      {progress !== null && (
        <Card title={t("pay.upload.progress")} subtitle={t("pay.upload.progressHint")}>
          <ProgressBar label={t("pay.upload.progress")} fraction={progress} />
        </Card>
      )}
      <View className={progress === null ? "gap-3.5" : "hidden"}>
        <Card>
          <PillField
            label={t("pay.upload.kind")}
            options={payDocumentKinds.map((value) => ({ value, label: t(`pay.kinds.${value}.name`) }))}
            value={kind}
            onChange={(value) => {
              if (value !== kind) form.resetField("period");
              form.setValue("kind", value);
            }}
          />
          {kind === "w2" ? (
            <FormField {...periodProps} component={TextField} kind="integer" />
          ) : (
            <FormField {...periodProps} component={DateTimeField} mode="date" />
          )}
        </Card>
        <Card>
          <FormField
            form={form}
            name="files"
            component={PayFilesField}
            label={t("pay.upload.files")}
            hint={t("pay.upload.filesHint")}
          />
        </Card>
      </View>
    </FormScreen>
  );
}
