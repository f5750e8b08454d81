"""Limits of the values that the market accepts, shared by feeds, searches and alert rules."""

from typing import Annotated

from pydantic import BeforeValidator, Field

from stallwatch.schemas import clean_text
from stallwatch.user_text import clean_line

MAX_REFINE = 20
MAX_SLOTS = 4
# Exact as a JavaScript number and as a double, also when two prices are averaged.
MAX_PRICE = 10**15
MAX_NAME_LENGTH = 100

Price = Annotated[int, Field(ge=1, le=MAX_PRICE)]
PriceBound = Annotated[int, Field(ge=0, le=MAX_PRICE)]
Percent = Annotated[int, Field(ge=1, le=99)]
Refine = Annotated[int, Field(ge=0, le=MAX_REFINE)]
Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), BeforeValidator(clean_text)]
SearchText = Annotated[str, Field(max_length=MAX_NAME_LENGTH), BeforeValidator(clean_line)]
# It appears in URL paths, so it holds no slash.
ExternalId = Annotated[str, Field(max_length=128, pattern="^[^/]+$"), BeforeValidator(clean_text)]
