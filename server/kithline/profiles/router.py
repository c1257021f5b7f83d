from typing import Annotated

from fastapi import APIRouter, Depends, UploadFile

from kithline.auth.dependencies import CurrentIdentity, CurrentUser, CurrentUserId
from kithline.dependencies import ContextDep, SessionDep
from kithline.media.store import MAX_UPLOAD_BYTES
from kithline.profiles import service
from kithline.profiles.schemas import OwnProfile, ProfilePublic, ProfileSearch, ProfileUpdate
from kithline.profiles.search import find_profiles
from kithline.schemas import Page

router = APIRouter(tags=["profiles"])


@router.get("/profile")
async def get_profile(profile: CurrentUser) -> OwnProfile:
    return OwnProfile.model_validate(profile)


@router.patch("/profile")
async def update_profile(
    context: ContextDep, session: SessionDep, profile: CurrentUser, body: ProfileUpdate
) -> OwnProfile:
    await service.update_profile(context, session, profile, body)
    return OwnProfile.model_validate(profile)


async def store_uploaded_avatar(
    context: ContextDep, identity: CurrentIdentity, file: UploadFile
) -> str:
    return await context.media.store_avatar(await file.read())


# Dependencies run in order, so the image is encoded before `profile` takes a database connection.
@router.put("/profile/avatar", max_body_size=MAX_UPLOAD_BYTES)
async def set_avatar(
    context: ContextDep,
    session: SessionDep,
    avatar_path: Annotated[str, Depends(store_uploaded_avatar)],
    profile: CurrentUser,
) -> OwnProfile:
    await service.replace_avatar(context, session, profile, avatar_path)
    return OwnProfile.model_validate(profile)


@router.delete("/profile/avatar")
async def remove_avatar(
    context: ContextDep, session: SessionDep, profile: CurrentUser
) -> OwnProfile:
    await service.replace_avatar(context, session, profile, None)
    return OwnProfile.model_validate(profile)


@router.post("/profiles/search")
async def search_profiles(
    context: ContextDep, session: SessionDep, user_id: CurrentUserId, body: ProfileSearch
) -> Page[ProfilePublic]:
    """Find a user by exact email or phone number. A POST keeps both out of proxy logs."""
    profiles = await find_profiles(context, session, body, user_id=user_id)
    return Page(items=[ProfilePublic.model_validate(profile) for profile in profiles])
