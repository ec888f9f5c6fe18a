import { type MutationKey, type QueryClient, useMutation } from "@tanstack/react-query";
import { useEffect, useMemo, useState } from "react";

import { queryKeys } from "../query/queryKeys";
import { removeRetainedMutations, useRetainedMutationState } from "../query/retainedMutations";
import { useServices } from "../services/ServicesProvider";
import { useCurrentTime } from "../time/useCurrentTime";
import { getCreationErrors } from "./exportMessages";
import { type ExportPeriod, resolveDateRange } from "./exportPeriods";
import { createExportJob, type ExportJob, isUnfinished } from "./exportQueries";

interface ExportValues {
  readonly kind: ExportJob["kind"];
  readonly period: ExportPeriod;
}

interface ExportForm {
  readonly values: ExportValues;
  readonly createdJob: ExportJob | undefined;
  readonly isSubmitting: boolean;
  readonly periodError?: string;
  readonly formError?: string;
  readonly updateValues: (changes: Partial<ExportValues>) => void;
  readonly submit: () => void;
}

const DEFAULT_VALUES: ExportValues = { kind: "readings", period: "last30Days" };

/** An export that is unfinished when its screen closes is restored, with its values, when the screen opens again. */
export function useExportForm(deviceId: string): ExportForm {
  const { api, queryClient } = useServices();
  const now = useCurrentTime();
  const mutationKey = useMemo(() => ["export", deviceId], [deviceId]);
  const creation = useRetainedMutationState<ExportJob, ExportValues>(mutationKey);
  const [values, setValues] = useState(creation?.variables ?? DEFAULT_VALUES);
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: ({ kind, period }: ExportValues) => createExportJob(api, deviceId, kind, resolveDateRange(period, now)),
    gcTime: Infinity,
  });
  useEffect(() => () => removeFinishedExport(queryClient, mutationKey), [queryClient, mutationKey]);

  function updateValues(changes: Partial<ExportValues>): void {
    setValues({ ...values, ...changes });
    // The last file no longer matches the form.
    removeRetainedMutations(queryClient, mutationKey);
  }

  function submit(): void {
    removeRetainedMutations(queryClient, mutationKey);
    mutate(values);
  }

  return {
    ...getCreationErrors(creation?.error ?? null),
    values,
    createdJob: creation?.data,
    isSubmitting: creation?.status === "pending",
    updateValues,
    submit,
  };
}

function removeFinishedExport(queryClient: QueryClient, mutationKey: MutationKey): void {
  if (queryClient.isMutating({ mutationKey }) > 0) return;
  const createdJob = queryClient.getMutationCache().find<ExportJob>({ mutationKey })?.state.data;
  const job = createdJob && (queryClient.getQueryData<ExportJob>(queryKeys.export(createdJob.id)) ?? createdJob);
  if (!job || !isUnfinished(job)) removeRetainedMutations(queryClient, mutationKey);
}
