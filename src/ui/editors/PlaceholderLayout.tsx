import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ScreenHeader } from "../components/ScreenHeader";
import { ScreenLayout } from "../components/ScreenLayout";
import { ScrollContainer } from "../components/ScrollContainer";

interface PlaceholderLayoutProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly children: ReactNode;
}

/** Replaces an editor whose subject is loading, has failed to load or cannot be edited. */
export function PlaceholderLayout({ title, subtitle, children }: PlaceholderLayoutProps) {
  const { goBack } = useNavigation();
  return (
    <ScreenLayout header={<ScreenHeader title={title} subtitle={subtitle} onBack={goBack} />}>
      <ScrollContainer>{children}</ScrollContainer>
    </ScreenLayout>
  );
}
