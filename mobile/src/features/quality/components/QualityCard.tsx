import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import WrapRow from "../../../shared/ui/WrapRow";
import QualityRows from "./QualityRows";

export default function QualityCard(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Card title={t("quality.title")}>
      <QualityRows />
      <WrapRow>
        <Button
          className="grow"
          size="small"
          icon="add"
          label={t("quality.inspect")}
          onPress={() => navigation.navigate("StartInspection")}
        />
        <Button
          className="grow"
          size="small"
          variant="soft"
          icon="insights"
          label={t("quality.results.title")}
          onPress={() => navigation.navigate("JobRanking")}
        />
      </WrapRow>
    </Card>
  );
}
