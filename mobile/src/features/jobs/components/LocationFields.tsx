import { coordinateTextSchema } from "@crewpost/core/jobs/coordinateText";
import { formatCoordinates } from "@crewpost/core/jobs/formatCoordinates";
import { defaultGeofenceMeters, type Job, jobFieldsSchema } from "@crewpost/core/jobs/schemas";
import { calculateDistanceMeters, type Coordinates } from "@crewpost/core/location/geofence";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import FormField from "../../../shared/forms/FormField";
import TextField from "../../../shared/forms/TextField";
import { formatDistance } from "../../../shared/i18n/format";
import { useTranslate } from "../../../shared/i18n/translation";
import GeofenceMap from "../../../shared/map/GeofenceMap";
import Button from "../../../shared/ui/Button";
import Card from "../../../shared/ui/Card";
import Notice from "../../../shared/ui/Notice";
import type { JobFormState } from "../api/useJobForm";
import { usePinSuggestion } from "../api/usePinSuggestion";
import CurrentPositionButton from "./CurrentPositionButton";
import JobTimeZoneField from "./JobTimeZoneField";
import PinSuggestionNotice from "./PinSuggestionNotice";

interface LocationFieldsProps {
  form: JobFormState;
  /** The job as it is saved. */
  job: Job | undefined;
}

export default function LocationFields({ form, job }: LocationFieldsProps): ReactNode {
  const t = useTranslate();
  const [coordinateText, radiusText] = useWatch({
    control: form.control,
    name: ["coordinates", "geofenceMeters"]
  });
  const pin = coordinateTextSchema.safeParse(coordinateText).data;
  const geofenceMeters =
    jobFieldsSchema.shape.geofenceMeters.safeParse(radiusText).data ?? defaultGeofenceMeters;
  const movedMeters = job && pin ? Math.round(calculateDistanceMeters(job, pin)) : 0;
  const suggestion = usePinSuggestion(movedMeters === 0 ? job?.id : undefined);

  function setPin(coordinates: Coordinates): void {
    form.setValue("coordinates", formatCoordinates(coordinates), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Card title={t("jobs.editor.location")}>
      <FormField
        form={form}
        name="coordinates"
        component={TextField}
        kind="identifier"
        label={t("jobs.location.coordinates")}
        placeholder={t("jobs.editor.coordinatesPlaceholder")}
        hint={t("jobs.editor.coordinatesHint")}
      />
      <CurrentPositionButton onPosition={setPin} />
      {pin && (
        <GeofenceMap
          geofence={{ ...pin, geofenceMeters }}
          positions={
            suggestion
              ? [{ ...suggestion, label: t("jobs.pinSuggestion.markerLabel"), color: "warning" }]
              : []
          }
        />
      )}
      {suggestion && (
        <PinSuggestionNotice suggestion={suggestion}>
          <Button size="small" label={t("jobs.pinSuggestion.apply")} onPress={() => setPin(suggestion)} />
        </PinSuggestionNotice>
      )}
      {movedMeters > 0 && (
        <Notice text={t("jobs.editor.pinMoved", { distance: formatDistance(movedMeters) })} />
      )}
      <FormField
        form={form}
        name="geofenceMeters"
        component={TextField}
        kind="integer"
        label={t("jobs.editor.geofence")}
        hint={t("jobs.editor.geofenceHint")}
      />
      <FormField
        form={form}
        name="timezone"
        component={JobTimeZoneField}
        label={t("jobs.editor.timeZone")}
        pin={pin}
      />
    </Card>
  );
}
