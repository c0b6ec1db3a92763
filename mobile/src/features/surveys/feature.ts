import { surveyRoutes } from "@crewpost/core/surveys/routes";
import type { ResponseFilter } from "@crewpost/core/surveys/schemas";
import type { AppFeature } from "../../shared/registry/appFeature";
import { defineMenuLink } from "../../shared/registry/defineMenuLink";
import { defineSection } from "../../shared/registry/sections";
import { createLazyComponent } from "../../shared/ui/createLazyComponent";
import { responseReducers, responseSignatureWrite, responseWrite } from "./api/responseWrites";
import PendingSurveysCard from "./components/PendingSurveysCard";
import QualitySurveyRows from "./components/QualitySurveyRows";
import SurveyPrefetch from "./components/SurveyPrefetch";
import { en } from "./i18n/en";
import { es } from "./i18n/es";
import SurveyRunnerScreen from "./screens/SurveyRunnerScreen";
import SurveySignatureScreen from "./screens/SurveySignatureScreen";

declare module "../../shared/i18n/translation" {
  interface Catalogues {
    surveys: typeof en;
  }
}

declare module "../../shared/registry/navigation" {
  interface ScreenParams {
    SurveyList: undefined;
    SurveyRunner: { surveyId: string };
    SurveySignature: { surveyId: string };
    SurveyResults: { surveyId: string };
    SurveyResponseList: { surveyId: string; questionId?: string } & Partial<ResponseFilter>;
    SurveyResponse: { surveyResponseId: string };
    SurveyBuilder: { surveyId?: string; copyOf?: string } | undefined;
  }
}

const respondentAccess = surveyRoutes.submitSurveyResponse.access;
const readerAccess = surveyRoutes.getSurveyResults.access;
const builderAccess = surveyRoutes.createSurvey.access;

export const surveysFeature: AppFeature = {
  translations: { surveys: { en, es } },
  screens: [
    {
      name: "SurveyList",
      path: "surveys",
      access: readerAccess,
      component: createLazyComponent(() => import("./screens/SurveyListScreen"))
    },
    {
      name: "SurveyRunner",
      path: "surveys/:surveyId",
      access: respondentAccess,
      component: SurveyRunnerScreen
    },
    {
      name: "SurveySignature",
      path: "surveys/:surveyId/sign",
      access: respondentAccess,
      component: SurveySignatureScreen
    },
    {
      name: "SurveyResponse",
      path: "survey-responses/:surveyResponseId",
      access: readerAccess,
      component: createLazyComponent(() => import("./screens/SurveyResponseScreen"))
    },
    {
      name: "SurveyResults",
      path: "surveys/:surveyId/results",
      access: readerAccess,
      component: createLazyComponent(() => import("./screens/SurveyResultsScreen"))
    },
    {
      name: "SurveyResponseList",
      path: "surveys/:surveyId/responses",
      access: readerAccess,
      component: createLazyComponent(() => import("./screens/SurveyResponseListScreen"))
    },
    {
      name: "SurveyBuilder",
      path: "admin/surveys/edit/:surveyId?",
      access: builderAccess,
      component: createLazyComponent(() => import("./screens/SurveyBuilderScreen"))
    }
  ],
  sections: [
    defineSection("today", { order: 35, access: respondentAccess, component: PendingSurveysCard }),
    defineSection("site", { order: 35, access: respondentAccess, component: PendingSurveysCard }),
    defineSection("quality", { order: 50, access: respondentAccess, component: QualitySurveyRows }),
    defineMenuLink("admin", {
      order: 55,
      access: builderAccess,
      screen: "SurveyList",
      icon: "poll",
      titleKey: "surveys.title",
      subtitleKey: "surveys.subtitle"
    })
  ],
  queuedWrites: [responseWrite, responseSignatureWrite],
  queueReducers: responseReducers,
  backgroundTasks: [{ access: respondentAccess, component: SurveyPrefetch }]
};
