import type { ReactNode } from "react";
import CodeSignInScreen from "../features/accounts/screens/CodeSignInScreen";
import MailLinkScreen from "../features/accounts/screens/MailLinkScreen";
import PasswordPromptScreen from "../features/accounts/screens/PasswordPromptScreen";
import SignInScreen from "../features/accounts/screens/SignInScreen";
import { useSession } from "../shared/session/useSession";
import MembershipGate from "./MembershipGate";
import StackNavigator, { type StackScreen } from "./navigation/StackNavigator";

const mailLinkScreens: StackScreen[] = [
  { name: "MailLink", path: "link/:purpose?", component: MailLinkScreen }
];
const passwordPromptScreens: StackScreen[] = [
  { name: "PasswordPrompt", path: "choose-password", component: PasswordPromptScreen }
];
const signInScreens: StackScreen[] = [
  { name: "SignIn", path: "sign-in", component: SignInScreen },
  { name: "CodeSignIn", path: "sign-in/code", component: CodeSignInScreen }
];

/** Chooses between an opened mail link, sign-in and the signed-in app. */
export default function SessionGate(): ReactNode {
  const { credentials, mailLink, isPasswordPromptPending } = useSession();
  if (mailLink) return <StackNavigator key={mailLink.token} screens={mailLinkScreens} />;
  if (!credentials) return <StackNavigator key="signIn" screens={signInScreens} />;
  if (isPasswordPromptPending) return <StackNavigator key="passwordPrompt" screens={passwordPromptScreens} />;
  return <MembershipGate key={credentials.token} userId={credentials.userId} />;
}
