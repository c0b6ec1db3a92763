import type { SurveyAssignment } from "@crewpost/core/surveys/schemas";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import SubmitButton from "../../../../shared/forms/SubmitButton";
import { useTranslate } from "../../../../shared/i18n/translation";
import { confirmAction } from "../../../../shared/ui/confirmAction";
import ProgressBar from "../../../../shared/ui/ProgressBar";
import Text from "../../../../shared/ui/Text";
import type { ResponseForm } from "../../api/useResponseForm";

interface RunnerFooterProps {
  assignment: SurveyAssignment;
  form: ResponseForm;
}

export default function RunnerFooter({
  assignment: { questions, requiresSignature },
  form
}: RunnerFooterProps): ReactNode {
  const t = useTranslate();
  const answers = useWatch({ control: form.control, name: "answers" });
  const answeredCount = questions.filter(({ id }) => answers[id]?.toString().trim()).length;
  const progressText = t("surveys.runner.progress", { answeredCount, questionCount: questions.length });

  /** Names what is missing, because it is usually off screen. */
  function describeErrors(): string | null {
    if (form.getFieldState("job").error) return t("surveys.runner.chooseJob");
    const { error } = form.getFieldState("answers");
    if (!error) return form.errorText;
    const numbers = questions.flatMap(({ id }, index) => (id in error ? [index + 1] : []));
    if (numbers.length > 0)
      return t("surveys.runner.checkQuestions", { count: numbers.length, numbers: numbers.join(", ") });
    return answeredCount === 0 ? t("surveys.errors.no_answers") : null;
  }

  const confirmAndSubmit = form.handleSubmit(async () => {
    const isConfirmed = await confirmAction({
      title: t("surveys.runner.confirmTitle"),
      message: t("surveys.runner.confirmMessage"),
      confirmLabel: t("surveys.runner.confirm"),
      isDestructive: false
    });
    if (isConfirmed) await form.submit();
  });

  return (
    <>
      <View className="flex-row items-center gap-3 px-1">
        <View className="flex-1">
          <ProgressBar label={progressText} fraction={answeredCount / questions.length} />
        </View>
        <Text variant="caption">{progressText}</Text>
      </View>
      <SubmitButton
        form={{ ...form, submit: confirmAndSubmit, errorText: describeErrors() }}
        label={t(requiresSignature ? "surveys.runner.submitAndSign" : "surveys.runner.submit")}
      />
    </>
  );
}
