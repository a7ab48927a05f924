import type { ReactNode } from "react";
import { useThemeColors } from "../theme/useThemeColors";
import { Card } from "./Card";
import type { IconComponent } from "./Icon";
import { IconTile } from "./IconTile";
import { ListRow } from "./list/ListRow";

type MessageCardProps = {
  icon: IconComponent;
  title: string;
  message: string;
  variant?: "neutral" | "success";
};

/** Stands in for the rows of a section that has none, or follows them with a remark. */
export function MessageCard({
  icon,
  title,
  message,
  variant = "neutral",
}: MessageCardProps): ReactNode {
  const colors = useThemeColors();
  const [color, backgroundColor] =
    variant === "success" ? [colors.success, colors.successTint] : [colors.muted, colors.control];
  return (
    <Card className="py-1">
      <ListRow
        leading={<IconTile icon={icon} color={color} backgroundColor={backgroundColor} />}
        title={title}
        subtitle={message}
      />
    </Card>
  );
}
