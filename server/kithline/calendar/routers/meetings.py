from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from kithline.auth.dependencies import CurrentUserId
from kithline.calendar import invitations, items, meetings
from kithline.calendar.meeting_access import get_visible_meeting, list_attended_meetings
from kithline.calendar.models import Meeting
from kithline.calendar.routers.paging import PagingQuery
from kithline.calendar.schemas import (
    AttendeePublic,
    MeetingCreate,
    MeetingPublic,
    MeetingUpdate,
    ResponseUpdate,
)
from kithline.dependencies import ContextDep, SessionDep
from kithline.schemas import Page

router = APIRouter(prefix="/meetings", tags=["calendar"])


async def get_own_meeting(session: SessionDep, user_id: CurrentUserId, meeting_id: UUID) -> Meeting:
    return await items.get_owned_item(session, Meeting, item_id=meeting_id, owner_id=user_id)


OwnMeeting = Annotated[Meeting, Depends(get_own_meeting)]


@router.get("")
async def list_meetings(
    session: SessionDep, user_id: CurrentUserId, paging: PagingQuery
) -> Page[MeetingPublic]:
    limit = paging.cursor + paging.limit + 1
    attended = await list_attended_meetings(session, viewer_id=user_id, limit=limit)
    return paging.create_page(attended[paging.cursor :])


@router.post("")
async def create_meeting(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, draft: MeetingCreate
) -> MeetingPublic:
    await meetings.create_meeting(context, session, owner_id=user_id, draft=draft)
    return await get_visible_meeting(session, meeting_id=draft.id, viewer_id=user_id)


@router.get("/{meeting_id}")
async def get_meeting(
    session: SessionDep, user_id: CurrentUserId, meeting_id: UUID
) -> MeetingPublic:
    return await get_visible_meeting(session, meeting_id=meeting_id, viewer_id=user_id)


@router.patch("/{meeting_id}")
async def update_meeting(
    context: ContextDep, session: SessionDep, meeting: OwnMeeting, changes: MeetingUpdate
) -> MeetingPublic:
    await meetings.update_meeting(context, session, meeting, changes)
    return await get_visible_meeting(session, meeting_id=meeting.id, viewer_id=meeting.owner_id)


@router.delete("/{meeting_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_meeting(context: ContextDep, session: SessionDep, meeting: OwnMeeting) -> None:
    await meetings.delete_meeting(context, session, meeting)


@router.put("/{meeting_id}/response")
async def respond_to_meeting(
    context: ContextDep,
    session: SessionDep,
    user_id: CurrentUserId,
    meeting_id: UUID,
    update: ResponseUpdate,
) -> MeetingPublic:
    await invitations.respond_to_meeting(
        context, session, meeting_id=meeting_id, user_id=user_id, update=update
    )
    return await get_visible_meeting(session, meeting_id=meeting_id, viewer_id=user_id)


@router.get("/{meeting_id}/attendees")
async def list_meeting_attendees(
    session: SessionDep, user_id: CurrentUserId, meeting_id: UUID
) -> Page[AttendeePublic]:
    attendees = await invitations.list_attendees(session, meeting_id=meeting_id, viewer_id=user_id)
    return Page(items=attendees)
