import { accountRoutes } from "@crewpost/core/accounts/routes";
import type { ReactNode } from "react";
import { useAction } from "../../../shared/api/useApiWrite";
import { useTranslate } from "../../../shared/i18n/translation";
import { useOwnWrites } from "../../../shared/offline/useQueue";
import { useServices } from "../../../shared/services";
import Button from "../../../shared/ui/Button";
import { confirmAction } from "../../../shared/ui/confirmAction";

interface SignOutButtonProps {
  isClockedIn?: boolean;
}

export default function SignOutButton({ isClockedIn }: SignOutButtonProps): ReactNode {
  const t = useTranslate();
  const { session, apiClient } = useServices();
  const unsentCount = useOwnWrites().length;
  const signOut = useAction(async () => {
    const sentences = [
      isClockedIn && t("accounts.signOut.clockedIn"),
      unsentCount > 0 && t("accounts.signOut.unsent", { count: unsentCount }),
      t("accounts.signOut.message")
    ];
    const isConfirmed = await confirmAction({
      title: t("accounts.signOut.title"),
      message: sentences.filter(Boolean).join("\n\n"),
      confirmLabel: t("accounts.signOut.action")
    });
    if (!isConfirmed) return;
    // Offline, the phone only forgets the token, which then expires unused.
    apiClient.request(accountRoutes.signOut, {}).catch(() => undefined);
    await session.endSession(null);
  });
  return (
    <Button variant="dangerSoft" icon="logout" label={t("accounts.signOut.action")} onPress={signOut.run} />
  );
}
