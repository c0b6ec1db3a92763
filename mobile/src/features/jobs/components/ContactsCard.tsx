import type { ReactNode } from "react";
import { useTranslate } from "../../../shared/i18n/translation";
import type { SlotProps } from "../../../shared/registry/sections";
import Card from "../../../shared/ui/Card";
import ContactRow from "./ContactRow";

export default function ContactsCard({ job }: SlotProps["jobDetail"]): ReactNode {
  const t = useTranslate();
  if (job.contacts.length === 0) return null;
  return (
    <Card title={t("jobs.contacts.title")}>
      {job.contacts.map((contact, index) => (
        <ContactRow key={index} contact={contact} />
      ))}
    </Card>
  );
}
