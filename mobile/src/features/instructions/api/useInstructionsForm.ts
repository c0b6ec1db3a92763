import { instructionRoutes } from "@crewpost/core/instructions/routes";
import {
  instructionFieldsSchema,
  type SectionFields,
  type SiteInstructions
} from "@crewpost/core/instructions/schemas";
import { serializeCanonically } from "@crewpost/core/values/text";
import { useEffect, useEffectEvent, useState } from "react";
import { type UseFormReturn, useWatch } from "react-hook-form";
import type { z } from "zod";
import { refetchAfterWrite } from "../../../shared/api/queryKeys";
import { useUploadFiles } from "../../../shared/files/useUploadFiles";
import { useFinishEditing } from "../../../shared/forms/useFinishEditing";
import { type FormSubmission, useSchemaForm } from "../../../shared/forms/useSchemaForm";
import { translateText } from "../../../shared/i18n/translation";
import { defineDraft, useDraft } from "../../../shared/offline/useDraft";
import { useServices } from "../../../shared/services";
import { generateId } from "../../../shared/utils/generateId";

type FormValues = z.input<typeof instructionFieldsSchema>;
export type InstructionsForm = UseFormReturn<FormValues, unknown, z.output<typeof instructionFieldsSchema>> &
  FormSubmission;

const instructionsDraft = defineDraft<{ baseVersion: number; values: FormValues } | null>("instructions", 1);

export function createEmptySection(id = generateId()): SectionFields {
  return { id, title: "", body: "", photoIds: [], attachments: [] };
}

function getPublishedValues({ jobId, latest }: SiteInstructions): FormValues {
  return { sections: latest?.sections ?? [createEmptySection(jobId)], changeNote: "" };
}

/** The editor's form, which is kept as a draft until it is published. */
export function useInstructionsForm(instructions: SiteInstructions): {
  form: InstructionsForm;
  hasDraft: boolean;
  /** Someone published a version after this edit began. */
  isOutdated: boolean;
  discardDraft(): Promise<void>;
} {
  const { jobId, version } = instructions;
  const { apiClient, queryClient } = useServices();
  const uploadFiles = useUploadFiles();
  const finishEditing = useFinishEditing();
  const { value: draft, saveDraft, deleteDraft } = useDraft(instructionsDraft, jobId, null);
  const [baseVersion, setBaseVersion] = useState(draft?.baseVersion ?? version);

  const form = useSchemaForm({
    schema: instructionFieldsSchema,
    defaultValues: draft?.values ?? getPublishedValues(instructions),
    async onSubmit(values) {
      const route = instructionRoutes.publishInstructions;
      await uploadFiles(values);
      // The editor warns about any version that it has loaded, and a 409 makes it load the one that it missed.
      await apiClient
        .request(route, { params: { jobId }, body: { ...values, id: generateId(), baseVersion: version } })
        .finally(() => void refetchAfterWrite(queryClient, route));
      void deleteDraft();
      finishEditing(translateText("instructions.editor.published"));
    }
  });

  const saveValues = useEffectEvent((json: string) =>
    json === serializeCanonically(getPublishedValues(instructions))
      ? deleteDraft()
      : saveDraft({ baseVersion, values: JSON.parse(json) })
  );
  const valuesJson = serializeCanonically(useWatch({ control: form.control }));
  useEffect(() => void saveValues(valuesJson), [valuesJson]);

  return {
    form,
    hasDraft: draft !== null,
    isOutdated: baseVersion < version,
    discardDraft() {
      form.reset(getPublishedValues(instructions));
      setBaseVersion(version);
      return deleteDraft();
    }
  };
}
