import { StyleSheet, View } from "react-native";

import { SPACING } from "../theme/metrics";
import { Card } from "./Card";
import { ListGroup } from "./ListGroup";
import { SkeletonBlock } from "./SkeletonBlock";

interface SkeletonListProps {
  readonly variant?: "rows" | "cards";
  readonly count?: number;
  readonly label?: string;
}

export function SkeletonList({ variant = "rows", count = 4, label = "Loading" }: SkeletonListProps) {
  const indexes = Array.from({ length: count }, (_, index) => index);
  return (
    <View accessible role="progressbar" aria-busy aria-label={label} style={styles.list}>
      {variant === "cards" ? (
        indexes.map((index) => <SkeletonCard key={index} />)
      ) : (
        <ListGroup>
          {indexes.map((index) => (
            <SkeletonRow key={index} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

function SkeletonRow() {
  return (
    <View style={styles.row}>
      <SkeletonBlock width={22} height={22} />
      <View style={styles.lines}>
        <SkeletonBlock width="62%" height={13} />
        <SkeletonBlock width="40%" height={10} />
      </View>
    </View>
  );
}

function SkeletonCard() {
  return (
    <Card style={styles.list}>
      <SkeletonBlock width="45%" height={16} />
      <SkeletonBlock width="32%" height={11} />
      <SkeletonBlock width="64%" height={30} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.gap },
  row: { flexDirection: "row", alignItems: "center", gap: 10, padding: SPACING.card },
  lines: { flex: 1, gap: 6 },
});
