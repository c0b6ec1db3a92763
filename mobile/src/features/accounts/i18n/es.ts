import type { en } from "./en";

export const es: typeof en = {
  tagline: "Tus turnos, sitios y horas, con o sin señal",
  email: "Correo",
  password: "Contraseña",
  language: "Idioma",
  signIn: {
    title: "Iniciar sesión",
    forgotPassword: "¿Olvidaste tu contraseña?",
    useCode: "Enviarme un código"
  },
  code: {
    title: "Entra con un código",
    resetTitle: "Restablece tu contraseña",
    intro: "Te enviaremos un código y un enlace por correo. Puedes entrar con cualquiera de los dos.",
    send: "Enviar código",
    sent: "Si {{email}} tiene una cuenta, el código va en camino. Sirve durante 10 minutos.",
    label: "Código de 8 dígitos",
    resend: "Enviar otro código",
    usePassword: "Usar mi contraseña"
  },
  link: {
    "sign-in": {
      title: "Termina de iniciar sesión",
      message: "Este enlace sirve una sola vez.",
      action: "Iniciar sesión"
    },
    invitation: {
      title: "Tienes una invitación",
      message: "Acepta la invitación para abrir Crewpost en este dispositivo.",
      action: "Aceptar invitación"
    },
    "email-change": {
      title: "Confirma tu nuevo correo",
      message: "Desde ahora iniciarás sesión con esta dirección.",
      action: "Confirmar correo"
    },
    emailConfirmed: "Se cambió tu correo.",
    leave: "Continuar sin este enlace"
  },
  organisations: {
    title: "Elige una organización",
    none: "Tu organización no ha habilitado el acceso.",
    noneHint: "Pide a tu empleador o contratista que te agregue y vuelve a comprobar.",
    checkAgain: "Comprobar de nuevo",
    switch: "Cambiar de organización"
  },
  account: "Cuenta",
  details: "Contacto y acceso",
  contact: {
    title: "Datos de contacto",
    hint: "Los supervisores y la oficina los usan para comunicarse contigo.",
    name: "Nombre",
    phone: "Teléfono",
    address: "Dirección",
    empty: "Agrega tu teléfono y dirección"
  },
  emailChange: {
    title: "Cambiar correo",
    label: "Nuevo correo",
    hint: "El cambio se aplica cuando abras el enlace que enviaremos a esta dirección.",
    submit: "Enviar enlace de confirmación",
    sent: "Abre el enlace que enviamos a {{email}}."
  },
  passwordChange: {
    title: "Cambiar contraseña",
    chooseTitle: "Elige una contraseña",
    current: "Contraseña actual",
    currentHint: "¿La olvidaste? Cierra sesión y elige “¿Olvidaste tu contraseña?”.",
    new: "Nueva contraseña",
    newHint: "Al menos 10 caracteres. Varias palabras seguidas funcionan bien.",
    submit: "Guardar contraseña",
    skip: "Ahora no",
    saved: "Contraseña guardada. Se cerró la sesión en los demás dispositivos.",
    needsCode:
      "Para confirmar que eres tú, cierra sesión, entra con un código por correo y vuelve antes de 10 minutos."
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message: "Necesitarás conexión para volver a entrar.",
    clockedIn: "Tienes la entrada marcada. Cerrar sesión no marca tu salida.",
    unsent_one:
      "Hay {{count}} registro sin enviar. Se queda en este teléfono y se enviará cuando vuelvas a entrar aquí.",
    unsent_other:
      "Hay {{count}} registros sin enviar. Se quedan en este teléfono y se enviarán cuando vuelvas a entrar aquí."
  },
  errors: {
    invalid_credentials: "El correo y la contraseña no coinciden.",
    invalid_code: "El código es incorrecto o ya venció.",
    invalid_code_format: "Escribe los 8 dígitos del correo.",
    invalid_link: "Este enlace venció o ya se usó. Continúa y pide un código nuevo.",
    unauthenticated: "Se cerró tu sesión. Vuelve a entrar; lo que no se envió sigue en este teléfono.",
    licence_inactive:
      "La licencia de Crewpost de tu organización no está activa y se cerró tu sesión. Habla con tu empleador o contratista.",
    password_too_common: "Esa contraseña es muy fácil de adivinar. Elige otra.",
    wrong_password: "Esa no es tu contraseña actual.",
    reauthentication_required: "Escribe tu contraseña actual o vuelve a entrar con un código por correo.",
    email_taken: "Otra cuenta ya usa esta dirección."
  }
};
