import type { ComponentType, ReactNode } from "react";
import { type FieldPath, type FieldValues, useController, type UseFormReturn } from "react-hook-form";

type FormFieldProps<Values extends FieldValues, Output, Props> = Omit<
  Props,
  "value" | "onChange" | "error"
> & {
  form: Pick<UseFormReturn<Values, unknown, Output>, "control">;
  name: FieldPath<Values>;
  component: ComponentType<Props>;
};

/** Connects a field component to one value of a form. The remaining props go to the component. */
export default function FormField<Values extends FieldValues, Output, Props extends object>({
  form,
  name,
  component,
  ...props
}: FormFieldProps<Values, Output, Props>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const Field: ComponentType<Props> = component;
  const fieldProps = {
    ...props,
    value: field.value,
    onChange: field.onChange,
    inputRef: field.ref,
    error: fieldState.error?.message
  };
  return <Field {...(fieldProps as Props)} />;
}
