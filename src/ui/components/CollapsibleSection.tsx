import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/metrics";
import { Icon } from "./Icon";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";

interface CollapsibleSectionProps {
  /** Expands the section, so that the error of a field inside it is never hidden. */
  readonly hasError?: boolean;
  readonly children: ReactNode;
}

export function CollapsibleSection({ hasError = false, children }: CollapsibleSectionProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <ListGroup>
      <ListRow
        title="Advanced"
        aria-expanded={isExpanded}
        value={<Icon name={isExpanded ? "expand_less" : "expand_more"} tone="secondary" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <View style={styles.content}>{children}</View>}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, padding: SPACING.card },
});
