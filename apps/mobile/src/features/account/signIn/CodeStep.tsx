import Mail from "lucide-react-native/icons/mail";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type ApiErrorCode, hasErrorCode } from "../../../api/ApiError";
import { Button } from "../../../components/Button";
import { FieldError } from "../../../components/form/FieldError";
import { Text } from "../../../components/Text";
import { describeError } from "../errorText";
import { CodeInput } from "./CodeInput";
import { ResendButton } from "./ResendButton";
import { StepHeader } from "./StepHeader";
import { CODE_LENGTH } from "./signInInput";
import { type CodeFormOptions, useCodeForm } from "./useCodeForm";

const INVALID_CODE_ERRORS: ApiErrorCode[] = ["code_incorrect", "code_expired", "too_many_attempts"];

export function CodeStep(props: CodeFormOptions): ReactNode {
  const { email, resendTime, isNew } = props.sentCode;
  const { code, error, isSubmitting, changeText, submitCode, resendCode } = useCodeForm(props);
  const message = (
    <Text tone="muted">
      We sent a six-digit code to <Text weight="semibold">{email}</Text>
      {isNew
        ? ". It works for 10 minutes."
        : " a moment ago. If you've already used it, send a new one below."}
    </Text>
  );
  return (
    <>
      <StepHeader icon={Mail} title="Check your email" message={message} />
      <View className="mb-2.5 gap-2">
        <CodeInput
          code={code}
          isInvalid={INVALID_CODE_ERRORS.some((errorCode) => hasErrorCode(error, errorCode))}
          onChangeText={changeText}
        />
        {error !== null && (
          <View className="px-1">
            <FieldError message={describeError(error)} />
          </View>
        )}
      </View>
      <Button
        label="Sign in"
        isBusy={isSubmitting}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <ResendButton resendTime={resendTime} onPress={resendCode} />
    </>
  );
}
