import { createContext, type ReactNode, useContext, useEffect, useRef } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Text } from "../Text";

/** The mounted errors of one screen, which scrolls to the first. */
export const ErrorViewsContext = createContext(new Set<View>());

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  const errorViews = useContext(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view || !message) return;
    AccessibilityInfo.announceForAccessibility(message);
    errorViews.add(view);
    return () => void errorViews.delete(view);
  }, [errorViews, message]);

  if (!message) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <Text role="alert" variant="caption" tone="danger">
        {message}
      </Text>
    </View>
  );
}
