import type { SurveyAssignment } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import FormField from "../../../../shared/forms/FormField";
import SelectField from "../../../../shared/forms/SelectField";
import { useTranslate } from "../../../../shared/i18n/translation";
import Screen from "../../../../shared/layout/Screen";
import Card from "../../../../shared/ui/Card";
import Text from "../../../../shared/ui/Text";
import { useResponseForm } from "../../api/useResponseForm";
import AnswerCard from "./AnswerCard";
import RunnerFooter from "./RunnerFooter";

interface SurveyRunnerProps {
  assignment: SurveyAssignment;
}

export default function SurveyRunner({ assignment }: SurveyRunnerProps): ReactNode {
  const t = useTranslate();
  const form = useResponseForm(assignment);
  const { title, description, questions, requiresSignature, jobs } = assignment;
  return (
    <Screen
      title={title}
      subtitle={jobs.length === 1 ? jobs[0]?.name : t("surveys.survey")}
      footer={<RunnerFooter assignment={assignment} form={form} />}
    >
      <Card isLead>
        {!!description && <Text>{description}</Text>}
        <Text variant="caption">
          {t("surveys.runner.onceHint")} {requiresSignature && t("surveys.runner.signatureHint")}
        </Text>
        {jobs.length > 1 && (
          <FormField
            form={form}
            name="job"
            component={SelectField}
            label={t("surveys.runner.job")}
            options={jobs.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </Card>
      {questions.map((question, index) => (
        <FormField
          key={question.id}
          form={form}
          name={`answers.${question.id}`}
          component={AnswerCard}
          question={question}
          number={index + 1}
        />
      ))}
    </Screen>
  );
}
