import { allowMembers } from "@crewpost/core/api/access";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslate } from "../../shared/i18n/translation";
import Screen from "../../shared/layout/Screen";
import { useServices } from "../../shared/services";
import { useHasAccess } from "../../shared/session/useMembership";
import EmptyState from "../../shared/ui/EmptyState";
import ErrorBoundary from "../../shared/ui/ErrorBoundary";

interface ScreenGuardProps extends PropsWithChildren {
  screenName: string;
}

/** Applies a screen's access rule, and contains its failures. */
export default function ScreenGuard({ screenName, children }: ScreenGuardProps): ReactNode {
  const t = useTranslate();
  const screen = useServices().registry.screens.find(({ name }) => name === screenName);
  const renderFrame = (content: ReactNode): ReactNode => (
    <Screen title={t("common.unavailable")}>{content}</Screen>
  );
  if (!useHasAccess(screen?.access ?? allowMembers()))
    return renderFrame(<EmptyState icon="lock-outline" title={t("common.errors.forbidden")} />);
  return <ErrorBoundary renderFrame={renderFrame}>{children}</ErrorBoundary>;
}
