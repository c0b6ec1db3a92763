import { accountRoutes } from "@crewpost/core/accounts/routes";
import type { Language } from "@crewpost/core/values/fields";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApiQuery } from "../../../shared/api/useApiQuery";
import { useApiWrite } from "../../../shared/api/useApiWrite";
import { getLanguage, useTranslate } from "../../../shared/i18n/translation";

/** Keeps the language of the user's mail and notifications equal to the app's. */
export default function LanguageSync(): null {
  useTranslate();
  const language = getLanguage();
  const sendWrite = useApiWrite();
  const storedLanguage = useApiQuery(accountRoutes.getUser, {}).data?.language;
  const { mutate } = useMutation({
    mutationFn: (body: { language: Language }) => sendWrite(accountRoutes.updateLanguage, { body })
  });
  useEffect(() => {
    if (storedLanguage !== undefined && storedLanguage !== language) mutate({ language });
  }, [storedLanguage, language, mutate]);
  return null;
}
