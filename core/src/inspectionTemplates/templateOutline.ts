// The editor's view of a template: items nested in their areas.
import { z } from "zod";
import { maxTemplateItemCount, type TemplateItem, templateInputSchema, templateItemSchema } from "./schemas";
import { groupByArea } from "./templateRules";

const areaSchema = z.object({
  area: templateItemSchema.shape.area,
  items: z.array(templateItemSchema.omit({ area: true })).min(1)
});

/** The output is the body of the routes that create and update a template. */
export const templateOutlineSchema = templateInputSchema
  .omit({ items: true })
  .extend({
    areas: z
      .array(areaSchema)
      .min(1)
      .refine(
        (areas) => areas.flatMap(({ items }) => items).length <= maxTemplateItemCount,
        "too_many_template_items"
      )
  })
  .transform(({ areas, ...template }) => ({
    ...template,
    items: areas.flatMap(({ area, items }) => items.map((item) => ({ ...item, area })))
  }));
export type TemplateOutline = z.input<typeof templateOutlineSchema>;

export function buildAreaOutlines(items: readonly TemplateItem[]): TemplateOutline["areas"] {
  return groupByArea(items).map((group) => ({
    area: group.area,
    items: group.items.map(({ id, text }) => ({ id, text }))
  }));
}
