import { useNavigation } from "@react-navigation/native";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import type { ReactNode } from "react";
import { useFormatter } from "../../components/appContexts";
import { Banner } from "../../components/Banner";
import { EmptyState } from "../../components/EmptyState";
import { ListCard } from "../../components/list/ListCard";
import { ListRow } from "../../components/list/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { describeSchedule } from "../../format/scheduleText";
import { useAppSelector } from "../../store/hooks";
import { selectWeekStart } from "../../store/settings";
import { selectAccount } from "../../sync/accountState";
import { SignInPrompt } from "../account/SignInPrompt";
import { CreateGoalButton } from "../goals/CreateGoalButton";
import { GoalIconTile } from "../goals/GoalIconTile";
import { GOAL_TEMPLATES } from "../goals/goalTemplates";

export function EmptyDashboard(): ReactNode {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const weekStart = useAppSelector(selectWeekStart);
  const { isPullIncomplete } = useAppSelector(selectAccount);
  return (
    <>
      {isPullIncomplete && (
        <Banner
          icon={CloudDownload}
          message="Your account's goals will appear here once they have downloaded."
        />
      )}
      <EmptyState
        title="No goals yet"
        message="Pick one small thing to do regularly. Logging it takes one tap."
      >
        <CreateGoalButton variant="full" />
      </EmptyState>
      <SectionHeader title="Or start from an idea" />
      <ListCard>
        {GOAL_TEMPLATES.map((template) => (
          <ListRow
            key={template.name}
            leading={<GoalIconTile goal={template} />}
            title={template.name}
            subtitle={`${formatter.formatQuantity(template.target, template.unit)} ${describeSchedule(formatter, template.rule, weekStart).phrase}`}
            onPress={() => navigation.navigate("GoalEditor", { template })}
          />
        ))}
      </ListCard>
      <SignInPrompt />
    </>
  );
}
