import { jobRoutes } from "@crewpost/core/jobs/routes";
import type { Coordinates } from "@crewpost/core/location/geofence";
import type { ReactNode } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useNow } from "../../../shared/device/useNow";
import type { FieldProps } from "../../../shared/forms/FieldFrame";
import TimeZoneField from "../../../shared/forms/TimeZoneField";
import { formatTime } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import Button from "../../../shared/ui/Button";
import Notice from "../../../shared/ui/Notice";

interface JobTimeZoneFieldProps extends FieldProps<string> {
  pin: Coordinates | undefined;
}

/** Follows the zone at `pin` until one is chosen, and after that offers the pin's zone when it differs. */
export default function JobTimeZoneField({ pin, value, ...fieldProps }: JobTimeZoneFieldProps): ReactNode {
  const t = useTranslate();
  const now = useNow();
  const proposedZone = useApiQuery(jobRoutes.lookUpTimeZone, pin ? { body: pin } : null).data?.timezone;
  const automaticText = t("jobs.editor.timeZoneAutomatic");
  return (
    <>
      <TimeZoneField
        {...fieldProps}
        value={value ?? proposedZone}
        placeholder={automaticText}
        hint={!value && proposedZone ? automaticText : undefined}
      />
      {!!value && proposedZone !== undefined && proposedZone !== value && (
        <Notice
          tone="warning"
          text={t("jobs.editor.timeZoneDiffers", { time: formatTime(now, proposedZone) })}
        >
          <Button
            size="small"
            variant="plain"
            label={t("jobs.editor.useTimeZone")}
            onPress={() => fieldProps.onChange(proposedZone)}
          />
        </Notice>
      )}
    </>
  );
}
