import { hasErrorCode } from "../../../api/ApiError";
import { useServices } from "../../../components/appContexts";

const RESEND_COOLDOWN_SECONDS = 60;

export type SentCode = {
  email: string;
  /** When the server will send another code, in milliseconds since the epoch. */
  resendTime: number;
  /** False if the server sent nothing, because it had sent a code less than a minute before. */
  isNew: boolean;
};

/** The returned function asks the server to email a code, and rejects with an `ApiError`. */
export function useCodeRequest(): (email: string) => Promise<SentCode> {
  const { apiClient, clock } = useServices();
  const getTimeAfter = (seconds: number): number => clock.getTime() + seconds * 1000;
  return async (email) => {
    try {
      await apiClient.requestCode({ email });
      return { email, resendTime: getTimeAfter(RESEND_COOLDOWN_SECONDS), isNew: true };
    } catch (error) {
      if (!hasErrorCode(error, "code_cooldown")) throw error;
      return { email, resendTime: getTimeAfter(error.retryAfterSeconds), isNew: false };
    }
  };
}
