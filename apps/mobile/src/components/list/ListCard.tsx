import { Children, type ReactNode } from "react";
import { View } from "react-native";
import { Card } from "../Card";

export function Divider(): ReactNode {
  return <View className="mx-4 h-px bg-border" />;
}

/** A card with a divider between its children. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card className="overflow-hidden">
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}
