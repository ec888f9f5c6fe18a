import { useRef } from "react";
import type { ScrollView } from "react-native";

import { useDeviceSummary } from "../../../app/devices/useDeviceSummary";
import { useExportForm } from "../../../app/exports/useExportForm";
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

export function ExportScreen({ navigation, route }: RootScreenProps<"Export">) {
  const { deviceId } = route.params;
  const deviceName = useDeviceSummary(deviceId)?.name;
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const form = useExportForm(deviceId);
  const { values, createdJob, periodError, updateValues } = form;

  return (
    <ScreenLayout header={<ScreenHeader title="Export records" subtitle={deviceName} onBack={navigation.goBack} />}>
      <ScrollContainer ref={scrollRef} onContentSizeChange={() => createdJob && scrollRef.current?.scrollToEnd()}>
        <ChangesOfflineBanner message="You can export once you’re back online." />
        <ExportKindField value={values.kind} onChange={(kind) => updateValues({ kind })} />
        <ExportPeriodField value={values.period} error={periodError} onChange={(period) => updateValues({ period })} />
        {createdJob ? (
          <ExportJobCard createdJob={createdJob} disabled={isOffline} onRetry={form.submit} />
        ) : (
          <SubmitButton label="Create CSV file" disabled={isOffline} form={form} />
        )}
      </ScrollContainer>
    </ScreenLayout>
  );
}
