import { getRowOutcome, type ImportKind } from "@crewpost/core/imports/schemas";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import type { SpreadsheetImport } from "../api/useSpreadsheetImport";

interface ImportActionButtonProps {
  spreadsheetImport: SpreadsheetImport;
  nextKind: ImportKind | undefined;
  onKindChange(kind: ImportKind): void;
}

/** What leads on from the import's current step. */
export default function ImportActionButton({
  spreadsheetImport,
  nextKind,
  onKindChange
}: ImportActionButtonProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { state, isPreviewing, isImporting, chooseFile, confirmImport } = spreadsheetImport;
  if (state.step === "imported") {
    return (
      <View className="flex-row gap-2">
        <Button variant="soft" className="grow" label={t("common.done")} onPress={navigation.goBack} />
        {nextKind && (
          <Button
            className="shrink grow-[2]"
            label={t("imports.next", { kind: t(`imports.kinds.${nextKind}.name`) })}
            onPress={() => onKindChange(nextKind)}
          />
        )}
      </View>
    );
  }

  const importableRows =
    state.step === "previewing" && state.result.errorCount === 0 ? state.result.rows : [];
  const count = importableRows.filter((row) => getRowOutcome(row) !== "unchanged").length;
  return count > 0 ? (
    <Button
      icon="check"
      label={t("imports.confirm", { count })}
      isLoading={isImporting}
      onPress={confirmImport}
    />
  ) : (
    <Button
      icon="upload-file"
      label={t(state.step === "choosing" ? "imports.chooseFile" : "imports.chooseFileAgain")}
      isLoading={isPreviewing}
      onPress={chooseFile}
    />
  );
}
