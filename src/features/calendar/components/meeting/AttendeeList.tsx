import CloudOff from "lucide-react-native/icons/cloud-off";
import { Fragment } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "core/theme";
import { Notice } from "shared/components/Notice";
import { PersonRow } from "shared/components/PersonRow";
import { SectionHeader } from "shared/components/SectionHeader";
import { SkeletonRows } from "shared/components/SkeletonRows";
import { Tag } from "shared/components/Tag";
import type { Meeting } from "store/calendar/items";
import { useAttendees } from "../../hooks/use-attendees";

export const AttendeeList = ({ meeting }: { meeting: Meeting }) => {
  const { groups, isError, refetch } = useAttendees(meeting);
  if (!groups && !isError) return <SkeletonRows rowCount={2} />;
  if (!groups) {
    return (
      <Notice
        icon={CloudOff}
        message="Couldn’t load who is going."
        action={{ label: "Try again", onPress: refetch }}
        style={styles.notice}
      />
    );
  }
  return groups.map(({ label, attendees }) => (
    <Fragment key={label}>
      <SectionHeader title={`${label} · ${attendees.length}`} />
      {attendees.map(({ profile, name, isViewer }) => (
        <PersonRow
          key={profile.id}
          id={profile.id}
          name={name}
          subtitle={isViewer ? "You" : undefined}
          photoPath={profile.avatar_path}
          trailing={profile.id === meeting.owner_id && <Tag label="Organizer" tone="neutral" />}
        />
      ))}
    </Fragment>
  ));
};

const styles = StyleSheet.create({ notice: { margin: spacing.gutter } });
