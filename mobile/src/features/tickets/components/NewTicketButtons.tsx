import { ticketPricingAccess, ticketWorkAccess } from "@crewpost/core/tickets/permissions";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTranslate } from "../../../shared/i18n/translation";
import { useAppNavigation } from "../../../shared/registry/navigation";
import { useHasAccess } from "../../../shared/session/useMembership";
import Button from "../../../shared/ui/Button";

interface NewTicketButtonsProps {
  jobId: string | undefined;
}

export default function NewTicketButtons({ jobId }: NewTicketButtonsProps): ReactNode {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const canWork = useHasAccess(ticketWorkAccess);
  const canPrice = useHasAccess(ticketPricingAccess);
  const params = jobId ? { jobId } : undefined;
  const icon = canWork && canPrice ? undefined : "add";
  return (
    <View className="flex-row gap-2">
      {canPrice && (
        <Button
          className="shrink grow"
          variant={canWork ? "soft" : "filled"}
          icon={icon}
          label={t("tickets.newBillable")}
          onPress={() => navigation.navigate("NewBillableTicket", params)}
        />
      )}
      {canWork && (
        <Button
          className="grow"
          icon={icon}
          label={t("tickets.new")}
          onPress={() => navigation.navigate("NewTicket", params)}
        />
      )}
    </View>
  );
}
