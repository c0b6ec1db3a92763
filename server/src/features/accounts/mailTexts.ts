import type { Language } from "@crewpost/core/values/fields";
import type { Mail } from "../../shared/mail/createSmtpMailer";

type MailTexts = Record<Language, Omit<Mail, "to">>;

export function buildMagicLinkMail(link: string, code: string): MailTexts {
  return {
    en: {
      subject: "Your Crewpost sign-in code",
      text: `Type this code in Crewpost:\n\n${code}\n\nOr open this link:\n${link}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this e-mail.\n`
    },
    es: {
      subject: "Tu código de acceso a Crewpost",
      text: `Escribe este código en Crewpost:\n\n${code}\n\nO abre este enlace:\n${link}\n\nSirve una sola vez, durante 10 minutos. Si no lo pediste, ignora este correo.\n`
    }
  };
}

export function buildEmailChangeMail(link: string): MailTexts {
  return {
    en: {
      subject: "Confirm your new Crewpost e-mail address",
      text: `Open this link within an hour to use this address for Crewpost:\n${link}\n\nIf you did not ask for it, ignore this e-mail.\n`
    },
    es: {
      subject: "Confirma tu nuevo correo de Crewpost",
      text: `Abre este enlace antes de una hora para usar esta dirección en Crewpost:\n${link}\n\nSi no lo pediste, ignora este correo.\n`
    }
  };
}

export function buildEmailChangedMail(newEmail: string): MailTexts {
  return {
    en: {
      subject: "Your Crewpost e-mail address was changed",
      text: `Your Crewpost account now uses ${newEmail}.\n\nIf you did not make this change, tell your employer or contractor at once.\n`
    },
    es: {
      subject: "Se cambió tu correo de Crewpost",
      text: `Tu cuenta de Crewpost ahora usa ${newEmail}.\n\nSi no hiciste este cambio, avisa de inmediato a tu empleador o contratista.\n`
    }
  };
}
