from collections.abc import Iterable
from typing import Annotated, TypeVar

from fastapi import Query

from kithline.schemas import MAX_PAGE_SIZE, NonNegativeInteger, Page, PageSize, Schema

ItemT = TypeVar("ItemT")


class Paging(Schema):
    cursor: NonNegativeInteger = 0
    limit: PageSize = MAX_PAGE_SIZE

    def create_page(self, rows: Iterable[ItemT]) -> Page[ItemT]:
        """`rows` starts at the cursor, and holds one more than `limit` if a page follows."""
        items = list(rows)
        next_cursor = str(self.cursor + self.limit) if len(items) > self.limit else None
        return Page(items=items[: self.limit], next_cursor=next_cursor)


PagingQuery = Annotated[Paging, Query()]
