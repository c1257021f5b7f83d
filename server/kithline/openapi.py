"""Builds the OpenAPI document, including the Socket.IO payloads."""

from collections.abc import Iterable, Sequence
from typing import Any

from fastapi import APIRouter, FastAPI
from fastapi.openapi.utils import get_openapi
from fastapi.routing import APIRoute
from pydantic import BaseModel, create_model

from kithline.errors import ErrorBody
from kithline.realtime.hub import ServerEvent
from kithline.realtime.router import ClientEvent, EventRouter

ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorBody, "description": "The request was refused"}
}
EVENTS_PATH = "/socket.io"


def get_operation_id(route: APIRoute) -> str:
    return route.name


def create_event_map(
    name: str, events: Iterable[ClientEvent[Any] | ServerEvent[Any]]
) -> type[BaseModel]:
    fields: dict[str, Any] = {event.name: event.payload_model for event in events}
    return create_model(name, __doc__="Socket.IO payloads by event name.", **fields)


def build_openapi_document(app: FastAPI, routers: Sequence[EventRouter]) -> dict[str, Any]:
    client_events = [event for router in routers for event in router.client_events]
    server_events = [event for router in routers for event in router.server_events]

    # FastAPI publishes only the models that a route uses, so a temporary route carries them.
    def exchange_events(events: BaseModel) -> None: ...

    exchange_events.__annotations__["events"] = create_event_map("ClientEvents", client_events)
    temporary_router = APIRouter(responses=ERROR_RESPONSES)
    temporary_router.add_api_route(
        EVENTS_PATH,
        exchange_events,
        methods=["POST"],
        response_model=create_event_map("ServerEvents", server_events),
    )
    document = get_openapi(
        title=app.title, version=app.version, routes=[*app.routes, *temporary_router.routes]
    )
    del document["paths"][EVENTS_PATH]
    return document
