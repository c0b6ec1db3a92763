import { serializeCanonically } from "@crewpost/core/values/text";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import type { DefaultValues, FieldValues, UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { defineDraft, useDraft } from "../offline/useDraft";
import { useServices } from "../services";
import { type FormSubmission, useSchemaForm } from "./useSchemaForm";

interface FormDraft<Input> {
  /** What the form first opened with. */
  initialValues: Input;
  values: Input;
}

const formDraft = defineDraft<FormDraft<FieldValues> | null>("form", 1);

interface DraftFormOptions<Input, Output> {
  /** Unique to the form, and the same after a restart. */
  draftId: string;
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<Input>;
  onSubmit(values: NoInfer<Output>, initialValues: NoInfer<Input>): Promise<unknown>;
}

/**
 * A `useSchemaForm` whose values outlive the app, which Android may end while the camera is open.
 * They are deleted when the form is submitted or the user leaves its screen.
 */
export function useDraftForm<Input extends FieldValues, Output>({
  draftId,
  schema,
  defaultValues,
  onSubmit
}: DraftFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> & FormSubmission {
  const navigation = useNavigation();
  const { session } = useServices();
  const { value, saveDraft, deleteDraft } = useDraft(formDraft, draftId, null);
  const [restoredDraft] = useState(value as FormDraft<Input> | null);
  const [initialValues] = useState(restoredDraft?.initialValues ?? defaultValues);
  const form = useSchemaForm({
    schema,
    defaultValues: (restoredDraft?.values ?? initialValues) as DefaultValues<Input>,
    async onSubmit(values) {
      await onSubmit(values, initialValues);
      await deleteDraft();
    }
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          // An untouched form leaves no draft, which would later show outdated values.
          const isChanged = serializeCanonically(values) !== serializeCanonically(initialValues);
          void (isChanged ? saveDraft({ initialValues, values }) : deleteDraft());
        }
      }),
    [subscribe, saveDraft, deleteDraft, initialValues]
  );

  // A change of session also unmounts the form, possibly after an attempt to leave that the user cancelled.
  useEffect(() => {
    let sessionAtRemoval: unknown;
    const removeListener = navigation.addListener(
      "beforeRemove",
      () => (sessionAtRemoval = session.store.getState())
    );
    return () => {
      removeListener();
      if (sessionAtRemoval === session.store.getState()) void deleteDraft();
    };
  }, [navigation, session, deleteDraft]);

  return { ...form, isDirty: form.isDirty || restoredDraft !== null };
}
