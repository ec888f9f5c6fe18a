import { useUpdateAccount } from "../../../app/account/accountMutations";
import { validateDisplayName } from "../../../app/account/accountValidation";
import { useAccount } from "../../../app/account/useAccount";
import { normalizeText } from "../../../app/forms/textInput";
import { useForm } from "../../../app/forms/useForm";
import { FormContainer } from "../../components/FormContainer";
import { HeaderTextButton } from "../../components/HeaderTextButton";
import { InlineError } from "../../components/InlineError";
import { ScreenHeader } from "../../components/ScreenHeader";
import { ScreenLayout } from "../../components/ScreenLayout";
import type { RootScreenProps } from "../../navigation/routes";
import { UnsavedChangesGuard } from "../UnsavedChangesGuard";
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
  const saveButton = <HeaderTextButton label="Save" busy={form.isSubmitting} onPress={form.submit} />;

  return (
    <ScreenLayout header={<ScreenHeader title="Your name" onBack={navigation.goBack} actions={saveButton} />}>
      <FormContainer>
        <DisplayNameField
          {...form.getFieldProps("displayName")}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={form.submit}
        />
        {form.formError ? <InlineError message={form.formError} /> : null}
      </FormContainer>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </ScreenLayout>
  );
}
