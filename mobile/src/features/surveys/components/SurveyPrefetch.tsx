import { useAssignments } from "../api/useAssignments";

export default function SurveyPrefetch(): null {
  useAssignments();
  return null;
}
