from uuid import UUID

from fastapi import APIRouter, status

from midweek.accounts.dependencies import CurrentPractitioner
from midweek.core.context import RequestContext
from midweek.core.schemas import Page
from midweek.templates import service
from midweek.templates.models import Category, Modality
from midweek.templates.schemas import TemplateContent, TemplateDetail

router = APIRouter(prefix="/templates", tags=["templates"])


@router.get("")
async def list_templates(
    context: RequestContext,
    practitioner: CurrentPractitioner,
    category: Category | None = None,
    modality: Modality | None = None,
) -> Page[TemplateDetail]:
    """Return the whole library in one page, recently sent templates first."""
    templates = await service.list_templates(context, practitioner, category=category, modality=modality)
    return Page(items=templates, next_cursor=None)


@router.post("", status_code=status.HTTP_201_CREATED)
async def create_template(
    context: RequestContext, practitioner: CurrentPractitioner, body: TemplateContent
) -> TemplateDetail:
    return await service.create_template(context, practitioner, body)


@router.put("/{template_id}")
async def update_template(
    context: RequestContext, practitioner: CurrentPractitioner, template_id: UUID, body: TemplateContent
) -> TemplateDetail:
    """Add a version to one of the caller's own templates. Existing assignments keep their version."""
    return await service.update_template(context, practitioner, template_id, body)


@router.delete("/{template_id}", status_code=status.HTTP_204_NO_CONTENT)
async def retire_template(context: RequestContext, practitioner: CurrentPractitioner, template_id: UUID) -> None:
    await service.retire_template(context, practitioner, template_id)
