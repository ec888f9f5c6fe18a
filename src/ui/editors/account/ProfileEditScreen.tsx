import { useUpdateAccount } from "../../../app/account/accountMutations";
import { validateDisplayName } from "../../../app/account/accountValidation";
import { useAccount } from "../../../app/account/useAccount";
import { normalizeText } from "../../../app/forms/textInput";
import { useForm } from "../../../app/forms/useForm";
import type { RootScreenProps } from "../../navigation/routes";
import { EditorLayout } from "../EditorLayout";
import { DisplayNameField } from "./DisplayNameField";

export function ProfileEditScreen({ navigation }: RootScreenProps<"ProfileEdit">) {
  const account = useAccount();
  const updateAccount = useUpdateAccount();
  const form = useForm({
    initialValues: { displayName: account.displayName },
    validate: ({ displayName }) => ({ displayName: validateDisplayName(displayName) }),
    onSubmit: ({ displayName }) =>
      updateAccount.mutateAsync({ displayName: normalizeText(displayName) }, { onSuccess: () => navigation.goBack() }),
  });

  return (
    <EditorLayout title="Your name" saveForm={form} hasUnsavedChanges={form.hasUnsavedChanges}>
      <DisplayNameField
        {...form.getFieldProps("displayName")}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </EditorLayout>
  );
}
