import type { TemplateOutline } from "@crewpost/core/inspectionTemplates/templateOutline";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useFormContext } from "react-hook-form";
import { View } from "react-native";
import FormField from "../../../shared/forms/FormField";
import TextField from "../../../shared/forms/TextField";
import { useTranslate } from "../../../shared/i18n/translation";
import IconButton from "../../../shared/ui/IconButton";

interface ItemEditorProps extends PropsWithChildren {
  areaIndex: number;
  itemIndex: number;
}

/** One item's text. `children` are its actions, shown on request. */
export default function ItemEditor({ areaIndex, itemIndex, children }: ItemEditorProps): ReactNode {
  const t = useTranslate();
  const form = useFormContext<TemplateOutline>();
  const [showsActions, setShowsActions] = useState(false);
  const number = itemIndex + 1;
  return (
    <>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <FormField
            form={form}
            name={`areas.${areaIndex}.items.${itemIndex}.text`}
            component={TextField}
            label={t("inspectionTemplates.items.label", { number })}
          />
        </View>
        <View className="pt-7">
          <IconButton
            icon="more-vert"
            tone={showsActions ? "accent" : "neutral"}
            label={t("inspectionTemplates.items.actions", { number })}
            onPress={() => setShowsActions(!showsActions)}
          />
        </View>
      </View>
      {showsActions && children}
    </>
  );
}
