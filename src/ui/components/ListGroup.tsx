import { Children, isValidElement, type PropsWithChildren } from "react";
import { View } from "react-native";

import { ListGroupItem } from "./ListGroupItem";

/** Puts its direct children on one surface, with separators between them. */
export function ListGroup({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupItem>
      ))}
    </View>
  );
}
