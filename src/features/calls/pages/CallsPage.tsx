import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { TabTopBar } from "features/chats/components/TabTopBar";
import { Screen } from "shared/components/Screen";
import { SegmentedControl } from "shared/components/SegmentedControl";
import { selectLiveCalls } from "store/calls/selectors";
import { useAppSelector } from "store/hooks";
import { CallHistoryList } from "../components/CallHistoryList";
import { JoinCallBar } from "../components/JoinCallBar";

const FILTERS = [
  { value: false, label: "All" },
  { value: true, label: "Missed" }
];

export const CallsPage = () => {
  const navigation = useNavigation();
  const liveCalls = useAppSelector(selectLiveCalls);
  const [isMissedOnly, setIsMissedOnly] = useState(false);
  const openNewCall = () => navigation.navigate("NewCall");

  return (
    <Screen hasBottomInset={false}>
      <TabTopBar title="Calls" onPressNew={openNewCall} />
      <SegmentedControl
        label="Filter calls"
        options={FILTERS}
        value={isMissedOnly}
        onChange={setIsMissedOnly}
        style={styles.filter}
      />
      {liveCalls.map((call) => (
        <JoinCallBar key={call.id} conversationId={call.conversation_id} hasGroupTitle />
      ))}
      <CallHistoryList isMissedOnly={isMissedOnly} onPressNew={openNewCall} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filter: { marginHorizontal: spacing.gutter, marginBottom: spacing.md }
});
