import { matchFileName } from "@crewpost/core/pay/matchFileName";
import { payRoutes } from "@crewpost/core/pay/routes";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCompleteList } from "../../../shared/api/useApiQuery";
import { useAction } from "../../../shared/api/useApiWrite";
import { pickDocuments } from "../../../shared/files/pickDocuments";
import FieldFrame, { type FieldProps } from "../../../shared/forms/FieldFrame";
import SelectField from "../../../shared/forms/SelectField";
import { joinDetails } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import QueryView from "../../../shared/layout/QueryView";
import Button from "../../../shared/ui/Button";
import IconButton from "../../../shared/ui/IconButton";
import IncrementalList from "../../../shared/ui/IncrementalList";
import Notice from "../../../shared/ui/Notice";
import { generateId } from "../../../shared/utils/generateId";
import type { PayFile } from "../api/usePayBatchUpload";

/** Picks PDFs and shows who gets which. Former staff can be chosen too, so that a whole payroll run uploads. */
export default function PayFilesField({ value, onChange, ...frameProps }: FieldProps<PayFile[]>): ReactNode {
  const t = useTranslate();
  const query = useCompleteList(payRoutes.listBalances, { query: {} }, { requiresFreshData: true });
  const employees = query.data?.items ?? [];
  const files = value ?? [];
  const unassignedCount = files.filter(({ employeeId }) => !employeeId).length;
  const options = employees.map(({ id, name, employeeNumber, active }) => ({
    value: id,
    label: joinDetails(
      name,
      employeeNumber && `#${employeeNumber}`,
      !active && t("memberships.status.deactivated")
    )
  }));

  const picker = useAction(async () => {
    const documents = await pickDocuments({ mimeTypes: ["application/pdf"], allowsMultiple: true });
    const newFiles = documents.map((document) => ({
      ...document,
      id: generateId(),
      employeeId: matchFileName(document.name, employees)
    }));
    // Files that still need a person come first.
    onChange(
      [...files, ...newFiles].sort((left, right) => Number(!!left.employeeId) - Number(!!right.employeeId))
    );
  });

  function assignFile(file: PayFile, employeeId: string): void {
    onChange(
      files.map((other) => (other.id === file.id ? { ...file, employeeId, errorText: undefined } : other))
    );
  }

  return (
    <QueryView query={query}>
      {() => (
        <>
          <FieldFrame {...frameProps}>
            <Button
              variant="soft"
              icon="attach-file"
              label={t(files.length > 0 ? "pay.upload.addFiles" : "pay.upload.chooseFiles")}
              onPress={picker.run}
            />
          </FieldFrame>
          {unassignedCount > 0 && (
            <Notice tone="warning" text={t("pay.upload.unassigned", { count: unassignedCount })} />
          )}
          <IncrementalList
            items={files}
            renderItem={(file) => (
              <View key={file.id} className="gap-1.5">
                <View className="flex-row items-end gap-2">
                  <View className="flex-1">
                    <SelectField
                      label={file.name}
                      placeholder={t("pay.upload.choosePerson")}
                      options={options}
                      value={file.employeeId}
                      onChange={(employeeId) => assignFile(file, employeeId)}
                    />
                  </View>
                  <View className="pb-1">
                    <IconButton
                      icon="close"
                      tone="neutral"
                      label={t("pay.removeFile", { fileName: file.name })}
                      onPress={() => onChange(files.filter(({ id }) => id !== file.id))}
                    />
                  </View>
                </View>
                {!!file.errorText && <Notice tone="danger" text={file.errorText} />}
              </View>
            )}
          />
        </>
      )}
    </QueryView>
  );
}
