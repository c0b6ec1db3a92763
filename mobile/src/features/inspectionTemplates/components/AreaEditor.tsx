import type { TemplateOutline } from "@crewpost/core/inspectionTemplates/templateOutline";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useFieldArray, useFormContext, useWatch } from "react-hook-form";
import FormField from "../../../shared/forms/FormField";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Icon from "../../../shared/ui/Icon";
import ListRow from "../../../shared/ui/ListRow";
import { generateId } from "../../../shared/utils/generateId";
import ItemEditor from "./ItemEditor";
import OrderActions from "./OrderActions";

interface AreaEditorProps extends PropsWithChildren {
  areaIndex: number;
}

/** A collapsible card with one area's name and items. `children` are the actions on the whole area. */
export default function AreaEditor({ areaIndex, children }: AreaEditorProps): ReactNode {
  const t = useTranslate();
  const form = useFormContext<TemplateOutline>();
  const areaName = useWatch({ control: form.control, name: `areas.${areaIndex}.area` });
  const items = useFieldArray({ control: form.control, name: `areas.${areaIndex}.items` });
  const [isExpanded, setIsExpanded] = useState(areaName === "");
  if (!isExpanded && form.formState.errors.areas?.[areaIndex]) setIsExpanded(true);

  function duplicateItem(index: number): void {
    items.insert(index + 1, {
      id: generateId(),
      text: form.getValues(`areas.${areaIndex}.items.${index}.text`)
    });
  }

  return (
    <Card>
      <ListRow
        isPlain
        title={areaName || t("inspectionTemplates.areas.untitled")}
        subtitle={t("inspectionTemplates.itemCount", { count: items.fields.length })}
        accessory={<Icon name={isExpanded ? "expand-less" : "expand-more"} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          {children}
          <FormField
            form={form}
            name={`areas.${areaIndex}.area`}
            component={TextField}
            label={t("inspectionTemplates.areas.name")}
          />
          {items.fields.map(({ id }, index) => (
            <ItemEditor key={id} areaIndex={areaIndex} itemIndex={index}>
              <OrderActions
                index={index}
                count={items.fields.length}
                onMove={items.move}
                onDuplicate={duplicateItem}
                onRemove={items.remove}
              />
            </ItemEditor>
          ))}
          <Button
            variant="soft"
            size="small"
            icon="add"
            label={t("inspectionTemplates.items.add")}
            onPress={() => items.append({ id: generateId(), text: "" })}
          />
        </>
      )}
    </Card>
  );
}
