import { createTextSchema } from "@crewpost/core/values/fields";
import type { ReactNode } from "react";
import { describeIssue } from "../../../../shared/forms/describeIssue";
import type { FieldProps } from "../../../../shared/forms/FieldFrame";
import TextField from "../../../../shared/forms/TextField";

interface CommentFieldProps extends FieldProps<string> {
  maxLength: number;
}

/** A draft's free text. It is validated as it is typed, because the draft is submitted from another page. */
export default function CommentField({ maxLength, ...fieldProps }: CommentFieldProps): ReactNode {
  const { value } = fieldProps;
  const issue = value
    ? createTextSchema(maxLength, 0).safeParse(value, { reportInput: true }).error?.issues[0]
    : undefined;
  return <TextField {...fieldProps} kind="multiline" isOptional error={issue && describeIssue(issue)} />;
}
