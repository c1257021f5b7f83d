from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from kithline.auth.dependencies import CurrentUserId
from kithline.conversations import creation, groups, members, preferences, views
from kithline.conversations.changes import find_changes
from kithline.conversations.encoding import create_response
from kithline.conversations.schemas import (
    CachedVersions,
    ConversationChanges,
    ConversationCreate,
    ConversationDetail,
    ConversationPreferencesUpdate,
    ConversationPublic,
    ConversationUpdate,
    MembersAdd,
    MemberUpdate,
)
from kithline.dependencies import ContextDep, SessionDep
from kithline.media.store import MAX_UPLOAD_BYTES
from kithline.schemas import Page

router = APIRouter(prefix="/conversations", tags=["conversations"])


@router.get("", response_model=Page[ConversationPublic])
async def list_conversations(session: SessionDep, caller_id: CurrentUserId) -> Response:
    conversations = await views.list_conversations(session, caller_id)
    return create_response({"items": conversations, "next_cursor": None})


@router.post("/changes", response_model=ConversationChanges)
async def list_conversation_changes(
    session: SessionDep, caller_id: CurrentUserId, body: CachedVersions
) -> Response:
    conversations = await views.list_conversations(session, caller_id)
    return create_response(find_changes(conversations, body.versions))


@router.post("")
async def create_conversation(
    context: ContextDep, session: SessionDep, caller_id: CurrentUserId, body: ConversationCreate
) -> ConversationDetail:
    conversation_id = await creation.create_conversation(
        context, session, user_id=caller_id, request=body
    )
    return await get_conversation(session, caller_id, conversation_id)


@router.get("/{conversation_id}")
async def get_conversation(
    session: SessionDep, caller_id: CurrentUserId, conversation_id: UUID
) -> ConversationDetail:
    return await views.get_conversation(session, conversation_id=conversation_id, user_id=caller_id)


@router.patch("/{conversation_id}")
async def rename_group(
    context: ContextDep,
    session: SessionDep,
    caller_id: CurrentUserId,
    conversation_id: UUID,
    body: ConversationUpdate,
) -> ConversationDetail:
    await groups.rename_group(
        context, session, conversation_id=conversation_id, user_id=caller_id, title=body.title
    )
    return await get_conversation(session, caller_id, conversation_id)


@router.patch("/{conversation_id}/preferences")
async def update_conversation_preferences(
    context: ContextDep,
    session: SessionDep,
    caller_id: CurrentUserId,
    conversation_id: UUID,
    body: ConversationPreferencesUpdate,
) -> ConversationDetail:
    await preferences.update_preferences(
        context, session, conversation_id=conversation_id, user_id=caller_id, update=body
    )
    return await get_conversation(session, caller_id, conversation_id)


@router.put("/{conversation_id}/avatar", max_body_size=MAX_UPLOAD_BYTES)
async def set_group_photo(
    context: ContextDep,
    session: SessionDep,
    caller_id: CurrentUserId,
    conversation_id: UUID,
    file: UploadFile,
) -> ConversationDetail:
    content = await file.read()
    await groups.replace_group_photo(
        context, session, conversation_id=conversation_id, user_id=caller_id, content=content
    )
    return await get_conversation(session, caller_id, conversation_id)


@router.delete("/{conversation_id}/avatar")
async def remove_group_photo(
    context: ContextDep, session: SessionDep, caller_id: CurrentUserId, conversation_id: UUID
) -> ConversationDetail:
    await groups.replace_group_photo(
        context, session, conversation_id=conversation_id, user_id=caller_id, content=None
    )
    return await get_conversation(session, caller_id, conversation_id)


@router.post("/{conversation_id}/members")
async def add_members(
    context: ContextDep,
    session: SessionDep,
    caller_id: CurrentUserId,
    conversation_id: UUID,
    body: MembersAdd,
) -> ConversationDetail:
    await members.add_members(
        context,
        session,
        conversation_id=conversation_id,
        user_id=caller_id,
        member_ids=body.member_ids,
    )
    return await get_conversation(session, caller_id, conversation_id)


@router.patch("/{conversation_id}/members/{user_id}")
async def update_member(
    context: ContextDep,
    session: SessionDep,
    caller_id: CurrentUserId,
    conversation_id: UUID,
    user_id: UUID,
    body: MemberUpdate,
) -> ConversationDetail:
    await members.set_member_role(
        context,
        session,
        conversation_id=conversation_id,
        user_id=caller_id,
        member_id=user_id,
        role=body.role,
    )
    return await get_conversation(session, caller_id, conversation_id)


@router.delete("/{conversation_id}/members/{user_id}")
async def remove_member(
    context: ContextDep,
    session: SessionDep,
    caller_id: CurrentUserId,
    conversation_id: UUID,
    user_id: UUID,
) -> ConversationDetail:
    await members.remove_member(
        context, session, conversation_id=conversation_id, user_id=caller_id, member_id=user_id
    )
    return await get_conversation(session, caller_id, conversation_id)


@router.post("/{conversation_id}/leave", status_code=HTTPStatus.NO_CONTENT)
async def leave_group(
    context: ContextDep, session: SessionDep, caller_id: CurrentUserId, conversation_id: UUID
) -> None:
    await members.leave_group(context, session, conversation_id=conversation_id, user_id=caller_id)
