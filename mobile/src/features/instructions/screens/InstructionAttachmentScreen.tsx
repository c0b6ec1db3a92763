import { fileRoutes } from "@crewpost/core/files/routes";
import type { ReactNode } from "react";
import PdfScreen from "../../../shared/files/PdfScreen";
import { useTranslate } from "../../../shared/i18n/translation";
import { useScreenParams } from "../../../shared/registry/navigation";

export default function InstructionAttachmentScreen(): ReactNode {
  const t = useTranslate();
  const { fileId, name = t("instructions.title") } = useScreenParams<"InstructionAttachment">();
  return (
    <PdfScreen
      title={name}
      fileName={`${name}.pdf`}
      route={fileRoutes.getFile}
      input={{ params: { id: fileId } }}
    />
  );
}
