import { useRef, useState } from "react";
import type { ApiSchemas } from "../../../api/apiTypes";
import { useServices } from "../../../components/appContexts";
import { useChoiceSheet } from "../../../components/overlay/useChoiceSheet";
import { useToast } from "../../../components/toast/ToastProvider";
import { useAppSelector } from "../../../store/hooks";
import { selectAccount } from "../../../sync/accountState";
import type { LocalDataChoice } from "../../../sync/accountThunks";
import { useSyncEngine } from "../SyncProvider";
import { CODE_LENGTH, parseCodeInput } from "./signInInput";
import { type SentCode, useCodeRequest } from "./useCodeRequest";

export type CodeFormOptions = {
  sentCode: SentCode;
  onCodeSent(sentCode: SentCode): void;
  /** The user declined to sign in over another account's data. The code is used up. */
  onCancel(): void;
};

type CodeForm = {
  code: string;
  /** What the latest request rejected with, or null. */
  error: unknown;
  isSubmitting: boolean;
  /** Submits by itself once the code is whole. */
  changeText(text: string): void;
  submitCode(code: string): Promise<void>;
  resendCode(): Promise<void>;
};

export function useCodeForm({ sentCode, onCodeSent, onCancel }: CodeFormOptions): CodeForm {
  const { email } = sentCode;
  const { apiClient } = useServices();
  const { expiredEmail } = useAppSelector(selectAccount);
  const engine = useSyncEngine();
  const requestCode = useCodeRequest();
  const requestChoice = useChoiceSheet();
  const { showToast } = useToast();
  const [code, setCode] = useState("");
  const [error, setError] = useState<unknown>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // A code works once, so a retry after a failed save reuses the server's answer.
  const credentialsRef = useRef<ApiSchemas["VerifyResponse"]>(null);

  function requestLocalDataChoice(): Promise<LocalDataChoice | undefined> {
    return requestChoice<LocalDataChoice>({
      title: "Keep this phone's data?",
      // The same address with another user id means that its earlier account was deleted.
      message:
        expiredEmail?.toLowerCase() === email.toLowerCase()
          ? "Your earlier account with this address was deleted, so this phone may hold the only copy of its goals and tasks. Replacing erases them for good."
          : `The goals and tasks on this phone belong to another account. Add them to ${email}, or replace them with that account's data. Replacing erases everything on this phone.`,
      choices: [
        { value: "keep", label: "Add to this account" },
        { value: "erase", label: "Replace phone data", variant: "danger" },
      ],
    });
  }

  async function submitCode(wholeCode: string): Promise<void> {
    setError(null);
    setIsSubmitting(true);
    try {
      credentialsRef.current ??= await apiClient.verifyCode({ email, code: wholeCode });
      if (!(await engine.signIn(credentialsRef.current, requestLocalDataChoice))) onCancel();
    } catch (submitError) {
      setError(submitError);
    }
    setIsSubmitting(false);
  }

  function changeText(text: string): void {
    const nextCode = parseCodeInput(text, code);
    if (isSubmitting || nextCode === code) return;
    setCode(nextCode);
    setError(null);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    try {
      const nextSentCode = await requestCode(email);
      onCodeSent(nextSentCode);
      setCode("");
      setError(null);
      if (nextSentCode.isNew) showToast({ message: "New code sent" });
    } catch (resendError) {
      setError(resendError);
    }
  }

  return { code, error, isSubmitting, changeText, submitCode, resendCode };
}
