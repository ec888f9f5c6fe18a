import { useIsOffline } from "../../../app/live/useIsOffline";
import { useDeviceInvitations } from "../../../app/members/invitationQueries";
import { useMembers } from "../../../app/members/memberQueries";
import { useCurrentUser } from "../../../app/session/useCurrentUser";
import type { Member } from "../../../protocol/api/types";
import { Banner } from "../../components/Banner";
import { EmptyListMessage } from "../../components/EmptyListMessage";
import { ListGroup } from "../../components/ListGroup";
import { RaisedButton } from "../../components/RaisedButton";
import { ScrollContainer } from "../../components/ScrollContainer";
import { SectionHeader } from "../../components/SectionHeader";
import { MemberRow } from "../../editors/members/MemberRow";
import { QueryPlaceholder } from "../../editors/QueryPlaceholder";
import type { DeviceTabProps } from "../../navigation/routes";
import { StaleDataBanner } from "../StaleDataBanner";
import { PendingInvitationRow } from "./PendingInvitationRow";

export function MemberListScreen({ navigation, deviceId }: DeviceTabProps<"Members">) {
  const currentUserId = useCurrentUser().id;
  const membersQuery = useMembers(deviceId);
  const invitationsQuery = useDeviceInvitations(deviceId);
  const isOffline = useIsOffline();
  const { data: members } = membersQuery;
  const { data: invitations = [] } = invitationsQuery;
  const inviteAction = {
    label: "Invite a member",
    icon: "person_add",
    disabled: isOffline,
    onPress: () => navigation.navigate("MemberInvite", { deviceId }),
  } as const;

  function renderMember(member: Member) {
    const { userId } = member;
    const isCurrentUser = userId === currentUserId;
    const onPress = isCurrentUser ? undefined : () => navigation.navigate("MemberEdit", { deviceId, userId });
    return <MemberRow key={userId} member={member} isCurrentUser={isCurrentUser} onPress={onPress} />;
  }

  if (!members) {
    return (
      <ScrollContainer>
        <QueryPlaceholder query={membersQuery} errorTitle="Couldn’t load the members" />
      </ScrollContainer>
    );
  }
  return (
    <ScrollContainer onRefresh={() => Promise.all([membersQuery.refetch(), invitationsQuery.refetch()])}>
      <StaleDataBanner query={membersQuery} />
      <ListGroup>{members.map(renderMember)}</ListGroup>
      {members.length === 1 && invitations.length === 0 ? (
        <EmptyListMessage
          icon="group"
          title="Only you so far"
          message="Invite a colleague, so that an alarm reaches someone when you can’t answer."
          action={inviteAction}
        />
      ) : (
        <RaisedButton {...inviteAction} />
      )}
      {invitationsQuery.isLoadingError && !isOffline && (
        <Banner
          tone="warning"
          message="Pending invitations couldn’t be loaded."
          action={{ label: "Retry", onPress: () => void invitationsQuery.refetch() }}
        />
      )}
      {invitations.length > 0 && (
        <>
          <SectionHeader title="Pending invitations" />
          <ListGroup>
            {invitations.map((invitation) => (
              <PendingInvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </ListGroup>
        </>
      )}
    </ScrollContainer>
  );
}
