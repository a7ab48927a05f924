import { type ReactNode, useEffect, useRef, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ErrorViewsContext } from "../form/FieldError";
import { StackScreen, type StackScreenProps } from "./StackScreen";

/** Points kept free between the focused field and the keyboard, for an error and the footer. */
const KEYBOARD_CLEARANCE = 130;
/** Points shown above an error, for its field and label. */
const ERROR_CLEARANCE = 120;

type ScrollScreenProps = StackScreenProps & {
  /** A form's `submitCount`. Each increase scrolls to the first field error, if there is one. */
  submitCount?: number;
};

function measureTop(view: View, container: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(container, (_left, top) => resolve(top)));
}

/** A pushed screen whose content scrolls and avoids the keyboard. */
export function ScrollScreen({
  submitCount = 0,
  children,
  ...screenProps
}: ScrollScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    const content = contentRef.current;
    if (submitCount === 0 || errorViews.size === 0 || !content) return;
    void Promise.all([...errorViews].map((view) => measureTop(view, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - ERROR_CLEARANCE) }),
    );
  }, [submitCount, errorViews]);

  return (
    <StackScreen {...screenProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          className="gap-2.5 px-4"
          style={{ paddingBottom: 16 + (screenProps.footer ? 0 : insets.bottom) }}
        >
          <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
    </StackScreen>
  );
}
