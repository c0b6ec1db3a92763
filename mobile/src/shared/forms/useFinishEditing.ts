import { useNavigation } from "@react-navigation/native";
import { useTranslate } from "../i18n/translation";
import { showSuccessToast } from "../ui/toasts";

/** Returns a function that confirms a save and leaves the form's screen. */
export function useFinishEditing(): (confirmationText?: string) => void {
  const t = useTranslate();
  const navigation = useNavigation();
  return (confirmationText = t("common.saved")) => {
    showSuccessToast(confirmationText);
    if (navigation.isFocused()) navigation.goBack();
  };
}
