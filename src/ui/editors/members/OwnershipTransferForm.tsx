import { useNavigation } from "@react-navigation/native";

import { useReauthentication } from "../../../app/account/useReauthentication";
import { useForm } from "../../../app/forms/useForm";
import { useIsOffline } from "../../../app/live/useIsOffline";
import { useTransferOwnership } from "../../../app/members/memberQueries";
import type { Member } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { showToast } from "../../components/showToast";
import { SubmitButton } from "../../components/SubmitButton";
import { ReauthenticationFields } from "../account/ReauthenticationFields";

interface OwnershipTransferFormProps {
  readonly deviceId: string;
  readonly member: Member;
}

export function OwnershipTransferForm({ deviceId, member: { userId, displayName } }: OwnershipTransferFormProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const transferOwnership = useTransferOwnership(deviceId, userId);
  const reauthentication = useReauthentication();
  const form = useForm({
    initialValues: reauthentication.initialValues,
    validate: reauthentication.validateValues,
    errorCodeMessages: reauthentication.errorCodeMessages,
    onSubmit: (values) =>
      transferOwnership.mutateAsync(reauthentication.buildRequest(values), { onSuccess: handleTransfer }),
  });

  function handleTransfer(): void {
    navigation.goBack();
    showToast({ title: `${displayName} is now the owner`, message: "You stay on as an operator.", tone: "success" });
  }

  return (
    <>
      <Banner
        tone="warning"
        icon="swap_horiz"
        title="You become an operator"
        message={`A device has one owner. Only ${displayName} will be able to give it back.`}
      />
      <ReauthenticationFields reauthentication={reauthentication} form={form} />
      <SubmitButton form={form} label="Transfer ownership" disabled={isOffline} />
    </>
  );
}
