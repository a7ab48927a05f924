import { zodResolver } from "@hookform/resolvers/zod";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { TextField } from "../../../components/form/TextField";
import { Text } from "../../../components/Text";
import { describeError } from "../errorText";
import { StepHeader } from "./StepHeader";
import { emailFormSchema } from "./signInInput";
import { type SentCode, useCodeRequest } from "./useCodeRequest";

type EmailStepProps = { initialEmail: string; onCodeSent(sentCode: SentCode): void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const requestCode = useCodeRequest();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });

  const submitForm = handleSubmit(({ email }) =>
    requestCode(email).then(onCodeSent, (error) =>
      setError("email", { message: describeError(error) }),
    ),
  );

  return (
    <>
      <StepHeader
        icon={CloudUpload}
        title="Sign in"
        message="An account backs up your goals and keeps them in sync on all your devices."
      />
      <Card>
        <TextField
          control={control}
          name="email"
          label="Email"
          caption="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={formState.isSubmitting ? undefined : () => submitForm()}
        />
      </Card>
      <Button label="Send code" isBusy={formState.isSubmitting} onPress={submitForm} />
      <Text variant="label" tone="muted" className="mt-2 max-w-[290px] self-center text-center">
        No password needed. If you're new, the code creates your account.
      </Text>
    </>
  );
}
