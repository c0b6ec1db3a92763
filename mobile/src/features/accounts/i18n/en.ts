export const en = {
  tagline: "Your shifts, sites and hours, with or without signal",
  email: "E-mail",
  password: "Password",
  language: "Language",
  signIn: { title: "Sign in", forgotPassword: "Forgot your password?", useCode: "E-mail me a code" },
  code: {
    title: "Sign in with a code",
    resetTitle: "Reset your password",
    intro: "We will e-mail you a code and a link. Either one signs you in.",
    send: "Send code",
    sent: "If {{email}} has an account, a code is on its way. It works for 10 minutes.",
    label: "8-digit code",
    resend: "Send a new code",
    usePassword: "Use my password"
  },
  link: {
    "sign-in": { title: "Finish signing in", message: "This link works once.", action: "Sign in" },
    invitation: {
      title: "You are invited",
      message: "Accept the invitation to open Crewpost on this device.",
      action: "Accept invitation"
    },
    "email-change": {
      title: "Confirm your new e-mail",
      message: "From now on you will sign in with this address.",
      action: "Confirm e-mail"
    },
    emailConfirmed: "Your e-mail address was changed.",
    leave: "Continue without this link"
  },
  organisations: {
    title: "Choose an organisation",
    none: "Your organisation has not enabled access.",
    noneHint: "Ask your employer or contractor to add you, then check again.",
    checkAgain: "Check again",
    switch: "Switch organisation"
  },
  account: "Account",
  details: "Contact and sign-in",
  contact: {
    title: "Contact details",
    hint: "Supervisors and the office use these to reach you.",
    name: "Name",
    phone: "Phone",
    address: "Address",
    empty: "Add your phone and address"
  },
  emailChange: {
    title: "Change e-mail",
    label: "New e-mail",
    hint: "The change takes effect when you open the link that we send to this address.",
    submit: "Send confirmation link",
    sent: "Open the link that we sent to {{email}}."
  },
  passwordChange: {
    title: "Change password",
    chooseTitle: "Choose a password",
    current: "Current password",
    currentHint: "Forgot it? Sign out and choose “Forgot your password?”.",
    new: "New password",
    newHint: "At least 10 characters. A few words in a row work well.",
    submit: "Save password",
    skip: "Not now",
    saved: "Password saved. Other devices were signed out.",
    needsCode:
      "To confirm that it is you, sign out, sign in with an e-mailed code, and come back within 10 minutes."
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message: "You will need a connection to sign in again.",
    clockedIn: "You are still clocked in. Signing out does not clock you out.",
    unsent_one:
      "{{count}} item has not been sent. It stays on this phone and is sent when you sign in here again.",
    unsent_other:
      "{{count}} items have not been sent. They stay on this phone and are sent when you sign in here again."
  },
  errors: {
    invalid_credentials: "That e-mail and password do not match.",
    invalid_code: "That code is wrong or has expired.",
    invalid_code_format: "Enter the 8 digits from the e-mail.",
    invalid_link: "This link has expired or was already used. Continue and ask for a new code.",
    unauthenticated: "You were signed out. Sign in again; anything unsent is still on this phone.",
    licence_inactive:
      "Your organisation's Crewpost licence is not active, so you were signed out. Contact your employer or contractor.",
    password_too_common: "That password is too easy to guess. Choose another.",
    wrong_password: "That is not your current password.",
    reauthentication_required: "Enter your current password, or sign in again with an e-mailed code.",
    email_taken: "Another account already uses this address."
  }
};
