import type { ApiClient } from "shared/api";
import * as api from "shared/api/generated";
import type { ConversationDetail, MemberRole } from "shared/api/models";
import { UPLOAD_OPTIONS } from "shared/api/upload";
import type { AppThunk, StoreDependencies } from "../types";
import { conversationReceived, conversationRemoved } from "./actions";

type Group = { conversationId: string };
type GroupMember = Group & { userId: string };
type NewGroup = { clientId: string; title: string; memberIds: string[] };
type GroupRequest = { client: ApiClient; path: { conversation_id: string } };

const changeGroup =
  (
    conversationId: string,
    send: (request: GroupRequest, extra: StoreDependencies) => Promise<{ data: ConversationDetail }>
  ): AppThunk =>
  async (dispatch, _getState, extra) => {
    const request = { client: extra.client, path: { conversation_id: conversationId } };
    const { data } = await send(request, extra);
    dispatch(conversationReceived(data));
  };

/** Resolves with the new conversation's id. */
export const createGroup =
  ({ clientId, title, memberIds }: NewGroup): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { client }) => {
    const body = { kind: "group" as const, client_id: clientId, title, member_ids: memberIds };
    const { data } = await api.createConversation({ client, body });
    dispatch(conversationReceived(data));
    return data.id;
  };

export const renameGroup = ({ conversationId, title }: Group & { title: string }): AppThunk =>
  changeGroup(conversationId, (request) => api.renameGroup({ ...request, body: { title } }));

/** A null `uri` removes the photo. */
export const setGroupPhoto = ({ conversationId, uri }: Group & { uri: string | null }): AppThunk =>
  changeGroup(conversationId, async (request, { files }) => {
    if (!uri) return api.removeGroupPhoto(request);
    const body = { file: await files.getUploadPart(uri) };
    return api.setGroupPhoto({ ...request, ...UPLOAD_OPTIONS, body });
  });

export const addMembers = ({ conversationId, userIds }: Group & { userIds: string[] }): AppThunk =>
  changeGroup(conversationId, (request) =>
    api.addMembers({ ...request, body: { member_ids: userIds } })
  );

export const setMemberRole = (member: GroupMember & { role: MemberRole }): AppThunk =>
  changeGroup(member.conversationId, ({ client, path }) =>
    api.updateMember({
      client,
      path: { ...path, user_id: member.userId },
      body: { role: member.role }
    })
  );

export const removeMember = ({ conversationId, userId }: GroupMember): AppThunk =>
  changeGroup(conversationId, ({ client, path }) =>
    api.removeMember({ client, path: { ...path, user_id: userId } })
  );

export const leaveGroup =
  (conversationId: string): AppThunk =>
  async (dispatch, _getState, { client }) => {
    const path = { conversation_id: conversationId };
    await api.leaveGroup({ client, path });
    dispatch(conversationRemoved(path));
  };
