import type { WorkTicket } from "@crewpost/core/tickets/schemas";
import { countTasks } from "@crewpost/core/tickets/ticketChanges";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import Card from "../../../shared/ui/Card";
import OptionRow from "../../../shared/ui/OptionRow";
import Text from "../../../shared/ui/Text";
import { showErrorToast } from "../../../shared/ui/toasts";
import { useEditTicket } from "../api/useEditTicket";

interface TaskChecklistProps {
  ticket: WorkTicket;
  isEditable: boolean;
}

/** Each tap is saved at once. */
export default function TaskChecklist({ ticket, isEditable }: TaskChecklistProps): ReactNode {
  const t = useTranslate();
  const editTicket = useEditTicket(ticket);
  if (ticket.tasks.length === 0) return null;
  return (
    <Card
      title={t("tickets.tasks")}
      accessory={<Text variant="caption">{t("tickets.taskProgress", countTasks(ticket.tasks))}</Text>}
    >
      <View>
        {ticket.tasks.map(({ id, text, done }) => (
          <OptionRow
            key={id}
            role="checkbox"
            label={text}
            isChecked={done}
            isDisabled={!isEditable}
            onPress={() => editTicket({ tasks: { changed: [{ id, done: !done }] } }).catch(showErrorToast)}
          />
        ))}
      </View>
    </Card>
  );
}
