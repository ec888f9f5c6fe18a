import { useRef, useState } from "react";
import type { ScrollView } from "react-native";

import { useDeviceSummary } from "../../../app/devices/useDeviceSummary";
import { getCreationErrors } from "../../../app/exports/exportMessages";
import { type ExportPeriod, resolveDateRange } from "../../../app/exports/exportPeriods";
import { type ExportJob, useCreateExport } from "../../../app/exports/exportQueries";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import { ScrollContainer } from "../../components/ScrollContainer";
import { SubmitButton } from "../../components/SubmitButton";
import type { RootScreenProps } from "../../navigation/routes";
import { ChangesOfflineBanner } from "../ChangesOfflineBanner";
import { ExportJobCard } from "./ExportJobCard";
import { ExportKindField } from "./ExportKindField";
import { ExportPeriodField } from "./ExportPeriodField";

interface ExportValues {
  readonly kind: ExportJob["kind"];
  readonly period: ExportPeriod;
}

export function ExportScreen({ navigation, route }: RootScreenProps<"Export">) {
  const { deviceId } = route.params;
  const deviceName = useDeviceSummary(deviceId)?.name;
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const [values, setValues] = useState<ExportValues>({ kind: "readings", period: "last30Days" });
  const { data: createdJob, error, isPending, mutate, reset } = useCreateExport(deviceId);
  const { periodError, formError } = getCreationErrors(error);

  function updateValues(changes: Partial<ExportValues>): void {
    setValues({ ...values, ...changes });
    // The last file no longer matches the form.
    reset();
  }

  function createFile(): void {
    mutate({ kind: values.kind, dateRange: resolveDateRange(values.period, Date.now()) });
  }

  return (
    <ScreenLayout header={<ScreenHeader title="Export records" subtitle={deviceName} onBack={navigation.goBack} />}>
      <ScrollContainer ref={scrollRef} onContentSizeChange={() => createdJob && scrollRef.current?.scrollToEnd()}>
        <ChangesOfflineBanner message="You can export once you’re back online." />
        <ExportKindField value={values.kind} onChange={(kind) => updateValues({ kind })} />
        <ExportPeriodField value={values.period} error={periodError} onChange={(period) => updateValues({ period })} />
        {createdJob ? (
          <ExportJobCard createdJob={createdJob} disabled={isOffline} onRetry={createFile} />
        ) : (
          <SubmitButton
            label="Create CSV file"
            disabled={isOffline}
            form={{ formError, isSubmitting: isPending, submit: createFile }}
          />
        )}
      </ScrollContainer>
    </ScreenLayout>
  );
}
