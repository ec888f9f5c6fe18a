import type { IconName } from "../theme/icons";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";

interface DestructiveRowProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: IconName;
  readonly disabled?: boolean;
}

export function DestructiveRow({ label, onPress, icon = "delete", disabled }: DestructiveRowProps) {
  return (
    <ListGroup>
      <ListRow danger icon={icon} title={label} disabled={disabled} onPress={onPress} />
    </ListGroup>
  );
}
