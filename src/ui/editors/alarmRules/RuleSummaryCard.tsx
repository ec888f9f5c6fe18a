import type { RuleFormValues } from "../../../app/alarmRules/ruleFormValues";
import { buildRuleSummary } from "../../../app/alarmRules/ruleSummary";
import { attachUnits } from "../../../app/format/attachUnits";
import type { Channel } from "../../../protocol/api/types";
import { Card } from "../../components/Card";
import { StrongText } from "../../components/StrongText";
import { ThemedText } from "../../components/ThemedText";

export function RuleSummaryCard({ values, channel }: { readonly values: RuleFormValues; readonly channel: Channel }) {
  return (
    <Card>
      <ThemedText variant="lead">
        {buildRuleSummary(values, channel).map((part, index) =>
          typeof part === "string" ? (
            attachUnits(part)
          ) : (
            <StrongText key={index}>{attachUnits(part.strong)}</StrongText>
          ),
        )}
      </ThemedText>
    </Card>
  );
}
