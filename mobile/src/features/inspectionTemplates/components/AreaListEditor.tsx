import type { TemplateOutline } from "@crewpost/core/inspectionTemplates/templateOutline";
import type { ReactNode } from "react";
import { useFieldArray, useFormContext } from "react-hook-form";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import { confirmAction } from "../../../shared/ui/confirmAction";
import Notice from "../../../shared/ui/Notice";
import { generateId } from "../../../shared/utils/generateId";
import AreaEditor from "./AreaEditor";
import OrderActions from "./OrderActions";

export default function AreaListEditor(): ReactNode {
  const t = useTranslate();
  const { control, getValues, formState } = useFormContext<TemplateOutline>();
  const areas = useFieldArray({ control, name: "areas" });
  const errorText = formState.errors.areas?.root?.message ?? formState.errors.areas?.message;

  function duplicateArea(index: number): void {
    const { area, items } = getValues(`areas.${index}`);
    areas.insert(index + 1, {
      area: t("inspectionTemplates.copyName", { name: area }),
      items: items.map(({ text }) => ({ id: generateId(), text }))
    });
  }

  async function removeArea(index: number): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("inspectionTemplates.areas.removeQuestion"),
      message: t("inspectionTemplates.areas.removeMessage"),
      confirmLabel: t("common.remove")
    });
    if (isConfirmed) areas.remove(index);
  }

  return (
    <>
      {areas.fields.map(({ id }, index) => (
        <AreaEditor key={id} areaIndex={index}>
          <OrderActions
            index={index}
            count={areas.fields.length}
            onMove={areas.move}
            onDuplicate={duplicateArea}
            onRemove={removeArea}
          />
        </AreaEditor>
      ))}
      {!!errorText && <Notice tone="danger" text={errorText} />}
      <Button
        variant="soft"
        icon="add"
        label={t("inspectionTemplates.areas.add")}
        onPress={() => areas.append({ area: "", items: [{ id: generateId(), text: "" }] })}
      />
    </>
  );
}
