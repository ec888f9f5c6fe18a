import { StyleSheet, View } from "react-native";

import { MAX_UNIT_LENGTH } from "../../../app/channels/channelFormValues";
import { formatScaledPreview, getSignalFraction } from "../../../app/channels/channelPreviews";
import type { ChannelForm } from "../../../app/channels/useChannelForm";
import { getValueCaption, NO_READING_TEXT } from "../../../app/format/channelValues";
import { Banner } from "../../components/Banner";
import { Card } from "../../components/Card";
import { NumberField } from "../../components/NumberField";
import { ProgressBar } from "../../components/ProgressBar";
import { SectionHeader } from "../../components/SectionHeader";
import { Subtitle } from "../../components/Subtitle";
import { TextField } from "../../components/TextField";
import { ValueWithUnit } from "../../components/ValueWithUnit";
import { SPACING } from "../../theme/metrics";

interface ScalePreviewProps {
  readonly form: ChannelForm;
  readonly rawValue: number | null;
  readonly isLive: boolean;
}

export function ScaleFields({ isLocked, ...previewProps }: ScalePreviewProps & { readonly isLocked: boolean }) {
  const { getFieldProps } = previewProps.form;
  return (
    <>
      <SectionHeader title="Scale" />
      {isLocked && <Banner icon="lock" message="This input has alarm rules, so only the owner can change its scale." />}
      <ScalePreview {...previewProps} />
      <NumberField {...getFieldProps("scaleMin")} label="Value at no signal" editable={!isLocked} />
      <NumberField {...getFieldProps("scaleMax")} label="Value at full signal" editable={!isLocked} />
      <TextField
        {...getFieldProps("unit")}
        label="Unit"
        placeholder="Such as bar"
        hint="Past readings keep the scale and unit they had."
        characterLimit={MAX_UNIT_LENGTH}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

function ScalePreview({ form: { values }, rawValue, isLive }: ScalePreviewProps) {
  const numberText = rawValue === null ? null : formatScaledPreview(values, rawValue);
  return (
    <Card style={styles.preview}>
      <View accessible>
        <Subtitle>{`${getValueCaption(isLive)}, with this scale`}</Subtitle>
        {numberText === null ? (
          <ValueWithUnit value={rawValue === null ? NO_READING_TEXT : "No preview"} tone="secondary" />
        ) : (
          <ValueWithUnit value={numberText} unit={values.unit.trim()} tone={isLive ? "default" : "secondary"} />
        )}
      </View>
      {rawValue !== null && (
        <>
          <ProgressBar label="Signal" fraction={getSignalFraction(rawValue)} />
          <Subtitle>{`${Math.round(getSignalFraction(rawValue) * 100)} % of full signal`}</Subtitle>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.small },
});
