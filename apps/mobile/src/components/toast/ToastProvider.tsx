import { createContext, type ReactNode, useCallback, useMemo, useRef, useState } from "react";
import { type GestureResponderEvent, Keyboard, View } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { useRequiredContext } from "../useRequiredContext";
import { TOAST_BOTTOM_OFFSET, Toast, type ToastRequest } from "./Toast";

/** The height of a tall toast plus that of a control above it, in points. */
const TOAST_CLEARANCE = 140;
/** A touch within this many points of the safe area is on a footer, which a bottom toast clears. */
const FOOTER_ZONE_HEIGHT = 56;

type ToastControls = {
  showToast(request: ToastRequest): void;
  /** Hides toasts and stops their timeout until the returned function is called. */
  suspendToasts(): () => void;
};

type ActiveToast = ToastRequest & { id: number; edge: "top" | "bottom" };

const ToastContext = createContext<ToastControls | null>(null);

export function useToast(): ToastControls {
  return useRequiredContext(ToastContext, "ToastContext");
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ActiveToast | null>(null);
  const [suspensionCount, setSuspensionCount] = useState(0);
  const lastTouchYRef = useRef(0);
  const bottomY = useSafeAreaFrame().height - useSafeAreaInsets().bottom;
  const dismissToast = useCallback(() => setToast(null), []);

  const controls = useMemo<ToastControls>(
    () => ({
      showToast(request) {
        // A toast over the control that caused it would turn a second tap into Undo.
        const touchOffset = bottomY - lastTouchYRef.current;
        const coversControl =
          touchOffset > FOOTER_ZONE_HEIGHT && touchOffset < TOAST_BOTTOM_OFFSET + TOAST_CLEARANCE;
        const edge = coversControl || Keyboard.isVisible() ? "top" : "bottom";
        setToast((previous) => ({ ...request, edge, id: (previous?.id ?? 0) + 1 }));
      },
      suspendToasts() {
        setSuspensionCount((count) => count + 1);
        return () => setSuspensionCount((count) => count - 1);
      },
    }),
    [bottomY],
  );

  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    lastTouchYRef.current = nativeEvent.pageY;
    return false;
  }

  return (
    <ToastContext value={controls}>
      <View className="flex-1" onStartShouldSetResponderCapture={recordTouch}>
        {children}
        {toast && suspensionCount === 0 && (
          <Toast
            key={toast.id}
            message={toast.message}
            onUndo={toast.onUndo}
            edge={toast.edge}
            onDismiss={dismissToast}
          />
        )}
      </View>
    </ToastContext>
  );
}
