import { useState } from "react";

import { type ShelvingDurationMin, useSetRuleShelving } from "../../../app/alarmRules/alarmRuleQueries";
import { formatShelvingEnd } from "../../../app/alarmRules/alarmRuleTexts";
import { getErrorMessage } from "../../../app/errors/errorMessages";
import { formatDuration, formatTime } from "../../../app/format/times";
import { useCurrentTime } from "../../../app/time/useCurrentTime";
import type { AlarmRule } from "../../../protocol/api/types";
import { FieldFrame } from "../../components/FieldFrame";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { OptionSheet } from "../../components/OptionSheet";
import { Spinner } from "../../components/Spinner";
import { TextLink } from "../../components/TextLink";

const DURATIONS_MIN: readonly ShelvingDurationMin[] = [30, 120, 480];

/** Pauses or resumes the saved rule at once, apart from the form's Save. */
export function RuleShelvingRow({ rule, disabled }: { readonly rule: AlarmRule; readonly disabled: boolean }) {
  const { mutate: setShelving, isPending, error } = useSetRuleShelving(rule.id);
  const now = useCurrentTime();
  const [isChoosingDuration, setIsChoosingDuration] = useState(false);
  const options = DURATIONS_MIN.map((durationMin) => ({
    value: durationMin,
    label: `Pause for ${formatDuration(durationMin * 60)}`,
    description: `Resumes by itself at ${formatTime(now + durationMin * 60_000)}`,
  }));

  return (
    <FieldFrame hideLabel label="Pause" error={error && getErrorMessage(error)}>
      <ListGroup>
        {rule.shelvedUntil ? (
          <ListRow
            icon="pause_circle"
            iconTone="warning"
            title={formatShelvingEnd(rule.shelvedUntil, now)}
            subtitle="It raises no alarm until then."
            trailing={
              <TextLink
                label="Resume"
                variant="label"
                busy={isPending}
                disabled={disabled}
                onPress={() => setShelving(null)}
              />
            }
          />
        ) : (
          <ListRow
            chevron
            aria-label="Pause rule"
            icon="pause_circle"
            title="Pause rule"
            subtitle="For a defrost or cleaning"
            value={isPending && <Spinner />}
            disabled={disabled || isPending}
            onPress={() => setIsChoosingDuration(true)}
          />
        )}
      </ListGroup>
      <OptionSheet
        visible={isChoosingDuration}
        title="Pause for all members"
        options={options}
        value={undefined}
        onChange={(durationMin) => setShelving(durationMin)}
        onClose={() => setIsChoosingDuration(false)}
      />
    </FieldFrame>
  );
}
