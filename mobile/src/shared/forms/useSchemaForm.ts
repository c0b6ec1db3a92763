import { HttpError } from "@crewpost/core/api/errors";
import { toNestErrors } from "@hookform/resolvers";
import { useRef, useState } from "react";
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn
} from "react-hook-form";
import type { z } from "zod";
import { describeError } from "../api/errors";
import { translateErrorCode, translateText } from "../i18n/translation";
import { describeIssue } from "./describeIssue";

export interface FormSubmission {
  submit(): Promise<void>;
  isSubmitting: boolean;
  isDirty: boolean;
  /** Why the last submission failed, in the user's words. */
  errorText: string | null;
  /** True from the start of `onSubmit` unless it fails. Unlike state, it is current inside navigation listeners. */
  getIsSaving(): boolean;
}

interface SchemaFormOptions<Input extends FieldValues, Output> {
  /** The route's body schema, or one built from its fields. */
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** If it rejects, the form keeps its values and shows the error, at its field when the API names one. */
  onSubmit(values: NoInfer<Output>): Promise<unknown>;
}

function createResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values, { reportInput: true });
    if (result.success) return { values: result.data, errors: {} };
    // Reversed, so that a field's first issue is the one kept.
    const entries = result.error.issues
      .map((issue) => [issue.path.join(".") || "form", { type: issue.code, message: describeIssue(issue) }])
      .reverse();
    return { values: {}, errors: toNestErrors<Input>(Object.fromEntries(entries), options) };
  };
}

export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit
}: SchemaFormOptions<Input, Output>): UseFormReturn<Input, unknown, Output> & FormSubmission {
  const form = useForm<Input, unknown, Output>({ resolver: createResolver(schema), defaultValues });
  const [submitErrorText, setSubmitErrorText] = useState<string | null>(null);
  const phaseRef = useRef<"editing" | "saving" | "saved">("editing");
  const { errors, isSubmitting, isDirty } = form.formState;

  async function saveValues(values: Output): Promise<void> {
    if (phaseRef.current === "saving") return;
    phaseRef.current = "saving";
    try {
      await onSubmit(values);
      phaseRef.current = "saved";
    } catch (error) {
      phaseRef.current = "editing";
      const reportedFields = Object.entries((error instanceof HttpError && error.fields) || {}) as [
        FieldPath<Input>,
        string
      ][];
      const fieldErrors = reportedFields.filter(([name]) => form.getValues(name) !== undefined);
      for (const [name, code] of fieldErrors)
        form.setError(
          name,
          { message: translateErrorCode(code, "common.validation.invalid") },
          { shouldFocus: true }
        );
      if (fieldErrors.length === 0) setSubmitErrorText(describeError(error));
    }
  }

  return {
    ...form,
    submit() {
      setSubmitErrorText(null);
      return form.handleSubmit(saveValues)();
    },
    isSubmitting,
    isDirty,
    errorText:
      submitErrorText ??
      (Object.keys(errors).length > 0 ? translateText("common.validation.checkFields") : null),
    getIsSaving: () => phaseRef.current !== "editing"
  };
}
