import type { ReactNode } from "react";
import Button from "../ui/Button";
import Notice from "../ui/Notice";
import type { FormSubmission } from "./useSchemaForm";

interface SubmitButtonProps {
  form: FormSubmission;
  label: string;
}

export default function SubmitButton({ form, label }: SubmitButtonProps): ReactNode {
  return (
    <>
      {form.errorText !== null && <Notice tone="danger" text={form.errorText} />}
      <Button label={label} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
