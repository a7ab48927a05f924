import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useConfirmation } from "../overlay/useChoiceSheet";

export function useDiscardConfirmation(): () => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: "Discard changes?",
      message: "What you entered hasn't been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
    });
}

/**
 * Asks before an edited form's screen is removed, by any means. Returns a function to call after
 * a save or a delete, which turns the question off.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isDisabledRef.current) return navigation.dispatch(data.action);
    // A save that ends while the question is open closes the screen itself.
    if ((await confirmDiscard()) && !isDisabledRef.current) navigation.dispatch(data.action);
  });

  return () => {
    isDisabledRef.current = true;
  };
}
