import type { components } from "./schema";

export type Schemas = components["schemas"];

export type Alarm = Schemas["AlarmResponse"];
export type AlarmRule = Schemas["AlarmRuleResponse"];
export type Channel = Schemas["ChannelResponse"];
export type ChannelKind = Schemas["ChannelKind"];
export type ChannelState = Schemas["ChannelStateResponse"];
export type ChannelSummary = Schemas["ChannelSummaryResponse"];
export type Command = Schemas["CommandResponse"];
export type Credentials = Schemas["SessionResponse"];
export type Device = Schemas["DeviceResponse"];
export type DeviceSummary = Schemas["DeviceSummaryResponse"];
export type HistoryEntry = Schemas["HistoryEntryResponse"];
export type Invitation = Schemas["InvitationResponse"];
export type LiveEvents = Schemas["LiveEvents"];
export type Member = Schemas["MemberResponse"];
export type User = Schemas["UserResponse"];
