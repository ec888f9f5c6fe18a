import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { ToggleSwitch } from "../../components/ToggleSwitch";
import { CtLinkField, type CtLinkProps } from "./CtLinkField";

const CONFIRMATION_LABEL = "Ask before switching";

export function RelayOptionFields(linkProps: CtLinkProps) {
  const { values, setValue } = linkProps.form;
  return (
    <>
      <SectionHeader title="Options" />
      <ListGroup>
        <ListRow
          title={CONFIRMATION_LABEL}
          subtitle="Everyone confirms each tap first"
          trailing={
            <ToggleSwitch
              label={CONFIRMATION_LABEL}
              value={values.confirmBeforeSwitching}
              onChange={(isEnabled) => setValue("confirmBeforeSwitching", isEnabled)}
            />
          }
        />
      </ListGroup>
      <CtLinkField
        {...linkProps}
        hint="Shows the current on this output’s tile, so you can see that the equipment really runs."
      />
    </>
  );
}
