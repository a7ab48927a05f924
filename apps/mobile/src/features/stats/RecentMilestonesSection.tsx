import { useNavigation } from "@react-navigation/native";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactNode } from "react";
import { ListCard } from "../../components/list/ListCard";
import { MessageCard } from "../../components/MessageCard";
import { SectionHeader } from "../../components/SectionHeader";
import { useAppSelector } from "../../store/hooks";
import { selectMilestoneHistory } from "../../store/milestones/milestoneSelectors";
import { MilestoneRow } from "../milestones/MilestoneRow";

const ROW_COUNT = 3;

export function RecentMilestonesSection(): ReactNode {
  const navigation = useNavigation();
  const history = useAppSelector(selectMilestoneHistory);
  const link = { label: "See all", onPress: () => navigation.navigate("MilestoneHistory") };
  return (
    <>
      <SectionHeader title="Milestones" action={history.length > ROW_COUNT ? link : undefined} />
      {history.length === 0 ? (
        <MessageCard
          icon={Trophy}
          title="No milestones yet"
          message="Your first log earns the first one."
        />
      ) : (
        <ListCard>
          {history.slice(0, ROW_COUNT).map((item) => (
            <MilestoneRow key={item.milestone.id} {...item} />
          ))}
        </ListCard>
      )}
    </>
  );
}
