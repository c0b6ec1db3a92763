import type { PayPeriod } from "@crewpost/core/hours/workweeks";
import { buildPayrollFileName, type PayrollFileKind, payrollRoutes } from "@crewpost/core/payroll/routes";
import type { ReactNode } from "react";
import { useAction } from "../../../shared/api/useApiWrite";
import { useShareDownload } from "../../../shared/files/useShareDownload";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";

const routesByKind = { totals: payrollRoutes.exportTotals, detail: payrollRoutes.exportDetail };

interface ExportButtonProps {
  kind: PayrollFileKind;
  period: PayPeriod;
  isPrimary: boolean;
}

export default function ExportButton({ kind, period, isPrimary }: ExportButtonProps): ReactNode {
  const t = useTranslate();
  const shareDownload = useShareDownload();
  const query = { weekStart: period.from, weekCount: period.workweeks.length };
  const download = useAction(() =>
    shareDownload(routesByKind[kind], { query }, buildPayrollFileName(kind, period))
  );
  return (
    <Button
      variant={isPrimary ? "filled" : "soft"}
      icon="file-download"
      label={t(`payroll.${kind}`)}
      isLoading={download.isRunning}
      onPress={download.run}
    />
  );
}
