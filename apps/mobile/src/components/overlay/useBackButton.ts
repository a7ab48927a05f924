import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Handles Android's back button while mounted. The component mounted last takes precedence. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent((): boolean => {
    onPress();
    return true;
  });

  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", handlePress);
    return () => subscription.remove();
  }, []);
}
