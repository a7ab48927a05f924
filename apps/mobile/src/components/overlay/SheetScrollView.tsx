import { type ReactNode, useRef } from "react";
import { type HostInstance, type LayoutChangeEvent, ScrollView, View } from "react-native";

/** The border of a field, which lies outside its input. */
const FIELD_MARGIN = 4;

/** A sheet's content. When the keyboard shrinks it, the focused input stays in view. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<HostInstance>(null);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) =>
      scrollRef.current?.scrollTo({
        y: Math.max(0, top + height + FIELD_MARGIN - layout.height),
        animated: false,
      }),
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={scrollToFocusedInput}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
    >
      <View
        ref={contentRef}
        onFocus={({ target }) => {
          focusedInputRef.current = target;
        }}
        className="gap-3 px-4 pt-1"
      >
        {children}
      </View>
    </ScrollView>
  );
}
