import { applyItemChanges, type ItemChanges } from "@crewpost/core/tickets/itemChanges";
import { emptyTicketContent, type TicketChanges, type TicketContent } from "@crewpost/core/tickets/schemas";
import { diffTicketContent } from "@crewpost/core/tickets/ticketChanges";
import type { Translate } from "../../../shared/i18n/translation";
import { formatLineAmounts } from "./formatTicket";

/** The tasks and lines that an edit changes or removes, as they were before it. */
export type EditedItems = Pick<TicketContent, "tasks" | "lines">;

/** One line of text for each thing that the user entered. */
export function describeChanges(changes: TicketChanges, editedItems: EditedItems, t: Translate): string[] {
  function describeItems<Item extends { id: string }>(
    items: readonly Item[],
    itemChanges: ItemChanges<Item> | undefined,
    describeItem: (item: Item) => string
  ): string[] {
    const removedItems = items.filter(({ id }) => itemChanges?.removedIds?.includes(id));
    return [
      ...applyItemChanges(items, itemChanges).map(describeItem),
      ...removedItems.map((item) => t("tickets.unsent.removed", { text: describeItem(item) }))
    ];
  }

  const { title, notes, billable, addedPhotos, removedPhotos, action } = changes;
  return [
    title,
    ...describeItems(editedItems.tasks, changes.tasks, ({ text, done }) =>
      t(done ? "tickets.unsent.taskDone" : "tickets.unsent.taskNotDone", { text })
    ),
    notes === "" ? t("tickets.unsent.removed", { text: t("tickets.notes") }) : notes,
    billable === undefined ? undefined : t(billable ? "tickets.billable" : "tickets.notBillable"),
    ...describeItems(editedItems.lines, changes.lines, (line) => `${line.desc}: ${formatLineAmounts(line)}`),
    addedPhotos && t("tickets.unsent.addedPhotos", { count: addedPhotos.length }),
    removedPhotos && t("tickets.unsent.removedPhotos", { count: removedPhotos.length }),
    action && t(`tickets.actions.${action}`)
  ].filter((line) => line !== undefined);
}

export function describeContent(content: TicketContent, t: Translate): string[] {
  return describeChanges(diffTicketContent(emptyTicketContent, content), emptyTicketContent, t);
}
