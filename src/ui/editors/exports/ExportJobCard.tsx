import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "../../../app/errors/errorMessages";
import { getOpenErrorMessage } from "../../../app/exports/exportMessages";
import { type ExportJob, isUnfinished, useExportJob, useOpenExportFile } from "../../../app/exports/exportQueries";
import { formatCount } from "../../../app/format/numbers";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { InlineError } from "../../components/InlineError";
import { ProgressBar } from "../../components/ProgressBar";
import { RaisedButton } from "../../components/RaisedButton";
import { Subtitle } from "../../components/Subtitle";
import { ThemedText } from "../../components/ThemedText";
import { useAnnouncement } from "../../components/useAnnouncement";
import type { Tone } from "../../theme/colors";
import type { IconName } from "../../theme/icons";
import { SPACING } from "../../theme/metrics";

interface ExportJobCardProps {
  readonly createdJob: ExportJob;
  readonly disabled: boolean;
  readonly onRetry: () => void;
}

export function ExportJobCard({ createdJob, disabled, onRetry }: ExportJobCardProps) {
  const { data: job, error } = useExportJob(createdJob);
  const openFile = useOpenExportFile(job.id);
  const { icon, tone, title, detail } = describeJob(job);
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <Icon name={icon} tone={tone} />
        <ThemedText variant="name" style={styles.title}>
          {title}
        </ThemedText>
      </View>
      {isUnfinished(job) && <ProgressBar fraction={job.progress} label="Export progress" />}
      <Subtitle>{detail}</Subtitle>
      {isUnfinished(job) && error && <InlineError message={getErrorMessage(error)} />}
      {openFile.error && <InlineError message={getOpenErrorMessage(openFile.error)} />}
      {job.status === "done" && (
        <RaisedButton
          label="Open file"
          icon="open_in_new"
          busy={openFile.isPending}
          disabled={disabled}
          onPress={() => openFile.mutate()}
        />
      )}
      {(job.status === "failed" || job.status === "expired") && (
        <RaisedButton label="Try again" icon="refresh" disabled={disabled} onPress={onRetry} />
      )}
    </Card>
  );
}

function describeJob(job: ExportJob): { icon: IconName; tone: Tone; title: string; detail: string } {
  const rowCountText = formatCount(job.rowCount, "row");
  switch (job.status) {
    case "failed":
      return {
        icon: "error",
        tone: "danger",
        title: "The export failed",
        detail: "The server couldn’t create the file.",
      };
    case "expired":
      return {
        icon: "timer_off",
        tone: "warning",
        title: "This file has expired",
        detail: "Files are kept for a day.",
      };
    case "done":
      return job.rowCount === 0
        ? {
            icon: "info",
            tone: "warning",
            title: "No records on these dates",
            detail: "The file has only its headings.",
          }
        : {
            icon: "check_circle",
            tone: "success",
            title: "Your file is ready",
            detail: `${job.fileName} · ${rowCountText}`,
          };
    default:
      return { icon: "hourglass_top", tone: "accent", title: "Creating your file…", detail: `${rowCountText} so far` };
  }
}

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: SPACING.small },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.small },
  title: { flex: 1 },
});
