import { questionTypes } from "@crewpost/core/surveys/questions";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import CheckboxField from "../../../../shared/forms/CheckboxField";
import FormField from "../../../../shared/forms/FormField";
import PillField from "../../../../shared/forms/PillField";
import TextField from "../../../../shared/forms/TextField";
import { useTranslate } from "../../../../shared/i18n/translation";
import type { BuilderForm } from "./builderForm";
import ChoicesEditor from "./ChoicesEditor";

interface QuestionFieldsProps {
  form: BuilderForm;
  index: number;
}

export default function QuestionFields({ form, index }: QuestionFieldsProps): ReactNode {
  const t = useTranslate();
  const { value: type, onChange: setType } = useController({
    control: form.control,
    name: `questions.${index}.type`
  }).field;
  return (
    <>
      <FormField
        form={form}
        name={`questions.${index}.text`}
        component={TextField}
        label={t("surveys.builder.questionText")}
      />
      <PillField
        label={t("surveys.builder.type")}
        hint={t(`surveys.builder.typeHints.${type}`)}
        options={questionTypes.map((value) => ({ value, label: t(`surveys.builder.types.${value}`) }))}
        value={type}
        onChange={setType}
      />
      {type === "choice" && <ChoicesEditor form={form} questionIndex={index} />}
      <FormField
        form={form}
        name={`questions.${index}.required`}
        component={CheckboxField}
        label={t("surveys.builder.required")}
      />
    </>
  );
}
