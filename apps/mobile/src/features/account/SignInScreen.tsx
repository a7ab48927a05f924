import { usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { useCloseScreen } from "../../components/screen/useCloseScreen";
import { useToast } from "../../components/toast/ToastProvider";
import { useAppSelector } from "../../store/hooks";
import { selectAccount } from "../../sync/accountState";
import { CodeStep } from "./signIn/CodeStep";
import { EmailStep } from "./signIn/EmailStep";
import { FirstSyncStep } from "./signIn/FirstSyncStep";
import type { SentCode } from "./signIn/useCodeRequest";

export function SignInScreen(): ReactNode {
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const { email, expiredEmail, isPullIncomplete } = useAppSelector(selectAccount);
  const isSignedIn = email !== null;
  const [initialEmail, setInitialEmail] = useState(expiredEmail ?? "");
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  function returnToEmail(): void {
    setInitialEmail(sentCode?.email ?? "");
    setSentCode(null);
  }

  // Going back from the code returns to the address, so that a typo can be corrected.
  usePreventRemove(sentCode !== null && !isSignedIn, returnToEmail);

  const finishSignIn = useEffectEvent((): void => {
    showToast({ message: `Signed in as ${email}` });
    closeScreen();
  });

  useEffect(() => {
    if (isSignedIn && !isPullIncomplete) finishSignIn();
  }, [isSignedIn, isPullIncomplete]);

  function renderStep(): ReactNode {
    if (isSignedIn) return <FirstSyncStep />;
    if (!sentCode) return <EmailStep initialEmail={initialEmail} onCodeSent={setSentCode} />;
    return <CodeStep sentCode={sentCode} onCodeSent={setSentCode} onCancel={returnToEmail} />;
  }

  return <ScrollScreen>{renderStep()}</ScrollScreen>;
}
