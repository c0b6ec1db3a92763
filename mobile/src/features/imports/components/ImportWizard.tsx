import type { ImportKind } from "@crewpost/core/imports/schemas";
import type { ReactNode } from "react";
import { translateErrorCode, useTranslate } from "../../../shared/i18n/translation";
import Screen from "../../../shared/layout/Screen";
import Card from "../../../shared/ui/Card";
import IconButton from "../../../shared/ui/IconButton";
import IconTile from "../../../shared/ui/IconTile";
import Notice from "../../../shared/ui/Notice";
import PillGroup from "../../../shared/ui/PillGroup";
import { useSpreadsheetImport } from "../api/useSpreadsheetImport";
import ColumnGuideCard from "./ColumnGuideCard";
import ImportActionButton from "./ImportActionButton";
import ImportErrorsCard from "./ImportErrorsCard";
import ImportRowsCard from "./ImportRowsCard";
import ImportSummary from "./ImportSummary";
import PendingInvitationsCard from "./PendingInvitationsCard";

interface ImportWizardProps {
  kind: ImportKind;
  /** In the order in which an office imports them. */
  kinds: readonly ImportKind[];
  onKindChange(kind: ImportKind): void;
}

export default function ImportWizard({ kind, kinds, onKindChange }: ImportWizardProps): ReactNode {
  const t = useTranslate();
  const spreadsheetImport = useSpreadsheetImport(kind);
  const { state, isImporting, discardFile } = spreadsheetImport;
  return (
    <Screen
      // Each step starts scrolled to its top.
      key={state.step}
      isWide
      title={t("imports.title")}
      subtitle={t(`imports.kinds.${kind}.name`)}
      footer={
        <ImportActionButton
          spreadsheetImport={spreadsheetImport}
          nextKind={kinds[kinds.indexOf(kind) + 1]}
          onKindChange={onKindChange}
        />
      }
    >
      {(state.step === "choosing" || state.step === "unreadable") && (
        <>
          <PillGroup
            label={t("imports.kind")}
            options={kinds.map((value) => ({ value, label: t(`imports.kinds.${value}.name`) }))}
            value={kind}
            onChange={onKindChange}
          />
          {state.step === "unreadable" && (
            <Notice
              tone="danger"
              text={`${state.fileName}: ${translateErrorCode(state.errorCode, "common.errors.unknown")}`}
            />
          )}
          <ColumnGuideCard kind={kind} />
        </>
      )}
      {state.step === "previewing" && (
        <>
          <Card
            title={state.fileName}
            subtitle={t("imports.previewHint")}
            accessory={
              <IconButton
                icon="close"
                tone="neutral"
                label={t("imports.discardFile")}
                isDisabled={isImporting}
                onPress={discardFile}
              />
            }
          >
            <ImportSummary result={state.result} />
          </Card>
          {state.result.errorCount > 0 ? (
            <ImportErrorsCard result={state.result} />
          ) : (
            <ImportRowsCard kind={kind} rows={state.result.rows} />
          )}
        </>
      )}
      {state.step === "imported" && (
        <>
          <Card
            title={t("imports.finished")}
            subtitle={state.fileName}
            accessory={<IconTile icon="check" tone="success" />}
          >
            <ImportSummary result={state.result} />
          </Card>
          <PendingInvitationsCard />
        </>
      )}
    </Screen>
  );
}
