import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import IconButton from "../../../shared/ui/IconButton";
import WrapRow from "../../../shared/ui/WrapRow";
import QualityRows from "./QualityRows";

export default function QualityCard(): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const actions = (
    <WrapRow>
      <IconButton
        icon="insights"
        label={t("quality.results.title")}
        onPress={() => navigation.navigate("JobRanking")}
      />
      <Button
        size="small"
        label={t("quality.inspect")}
        onPress={() => navigation.navigate("StartInspection")}
      />
    </WrapRow>
  );
  return (
    <Card title={t("quality.title")} accessory={actions}>
      <QualityRows />
    </Card>
  );
}
