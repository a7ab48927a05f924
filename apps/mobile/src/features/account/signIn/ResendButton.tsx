import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Text } from "../../../components/Text";
import { TextButton } from "../../../components/TextButton";
import { useCurrentTime } from "../useCurrentTime";

type ResendButtonProps = { resendTime: number; onPress(): Promise<void> };

function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

/** A countdown until `resendTime`, and a button from then on. */
export function ResendButton({ resendTime, onPress }: ResendButtonProps): ReactNode {
  const remainingSeconds = Math.ceil((resendTime - useCurrentTime(1000)) / 1000);
  const [isSending, setIsSending] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSending(true);
    await onPress();
    setIsSending(false);
  }

  if (remainingSeconds <= 0 && !isSending) {
    return <TextButton label="Send a new code" onPress={handlePress} />;
  }
  return (
    <View className="min-h-touch items-center justify-center">
      <Text variant="label" tone="muted">
        {isSending ? "Sending…" : `Send a new code in ${formatCountdown(remainingSeconds)}`}
      </Text>
    </View>
  );
}
