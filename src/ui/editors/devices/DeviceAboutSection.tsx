import { setStringAsync } from "expo-clipboard";

import { ROLE_LABELS } from "../../../app/members/memberQueries";
import type { Device } from "../../../protocol/api/types";
import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { SectionHeader } from "../../components/SectionHeader";
import { showToast } from "../../components/showToast";
import { TextLink } from "../../components/TextLink";

export function DeviceAboutSection({ device: { serial, firmware, role } }: { readonly device: Device }) {
  async function copySerial(): Promise<void> {
    await setStringAsync(serial);
    showToast({ title: "Serial copied", tone: "success" });
  }

  return (
    <>
      <SectionHeader title="About" />
      <ListGroup>
        <ListRow
          icon="tag"
          title="Serial"
          subtitle={serial}
          trailing={<TextLink label="Copy" accessibilityLabel="Copy serial" variant="label" onPress={copySerial} />}
        />
        <ListRow icon="memory" title="Firmware" subtitle={firmware} />
        {role && <ListRow icon="person" title="Your role" subtitle={ROLE_LABELS[role]} />}
      </ListGroup>
    </>
  );
}
