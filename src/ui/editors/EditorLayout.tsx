import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import type { Form } from "../../app/forms/useForm";
import { useIsOffline } from "../../app/live/useIsOffline";
import { Banner } from "../components/Banner";
import { FormContainer } from "../components/FormContainer";
import { HeaderTextButton } from "../components/HeaderTextButton";
import { ScreenHeader } from "../components/ScreenHeader";
import { ScreenLayout } from "../components/ScreenLayout";
import { SPACING } from "../theme/metrics";
import { ChangesOfflineBanner } from "./ChangesOfflineBanner";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";

interface EditorLayoutProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly headerActions?: ReactNode;
  /** Adds a Save button for this form to the header. */
  readonly saveForm?: Pick<Form<unknown>, "formError" | "isSubmitting" | "submit">;
  readonly hasUnsavedChanges?: boolean;
  /** For an editor that saves to the phone instead of the server. */
  readonly worksOffline?: boolean;
  readonly children: ReactNode;
}

/** The root of an editor, which explains a lost connection and asks before it discards changes. */
export function EditorLayout({
  title,
  subtitle,
  headerActions,
  saveForm,
  hasUnsavedChanges = false,
  worksOffline,
  children,
}: EditorLayoutProps) {
  const { goBack } = useNavigation();
  const isOffline = useIsOffline();

  function handleSavePress(): void {
    // The keyboard can cover a field's error.
    Keyboard.dismiss();
    void saveForm?.submit();
  }

  const actions = (
    <>
      {headerActions}
      {saveForm && (
        <HeaderTextButton
          label="Save"
          busy={saveForm.isSubmitting}
          disabled={isOffline && !worksOffline}
          onPress={handleSavePress}
        />
      )}
    </>
  );
  return (
    <ScreenLayout header={<ScreenHeader title={title} subtitle={subtitle} onBack={goBack} actions={actions} />}>
      {/* Outside the scroll view, because Save can be pressed at any scroll position. */}
      {saveForm?.formError ? (
        <View style={styles.saveError}>
          <Banner tone="danger" icon="error" title="Not saved" message={saveForm.formError} />
        </View>
      ) : null}
      <FormContainer>
        {!worksOffline && <ChangesOfflineBanner />}
        {children}
      </FormContainer>
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  saveError: { paddingHorizontal: SPACING.screen, paddingTop: SPACING.gap, paddingBottom: SPACING.tiny },
});
