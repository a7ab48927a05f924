import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/Text";
import { TextButton } from "../../components/TextButton";
import { useAppSelector } from "../../store/hooks";
import { selectIsSignedIn } from "../../sync/accountState";

export function SignInPrompt(): ReactNode {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  if (isSignedIn) return null;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1">
      <Text variant="label" tone="muted">
        Already use Inchstone?
      </Text>
      <TextButton label="Sign in" onPress={() => navigation.navigate("SignIn")} />
    </View>
  );
}
