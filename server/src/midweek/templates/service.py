from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, or_
from sqlmodel import col, select

from midweek.accounts.models import Practitioner
from midweek.assignments.models import Assignment
from midweek.core.context import Context
from midweek.core.errors import ConflictError, NotFoundError
from midweek.templates.models import ActivityTemplate, Category, Modality, TemplateVersion
from midweek.templates.schemas import TemplateContent, TemplateDetail, VersionContent

_IS_CURRENT_VERSION = and_(
    col(TemplateVersion.template_id) == ActivityTemplate.id,
    col(TemplateVersion.version) == ActivityTemplate.current_version,
)


async def list_templates(
    context: Context, practitioner: Practitioner, *, category: Category | None, modality: Modality | None
) -> list[TemplateDetail]:
    conditions: list[ColumnElement[bool]] = [col(ActivityTemplate.retired_at).is_(None)]
    if category is not None:
        conditions.append(col(TemplateVersion.category) == category)
    if modality is not None:
        conditions.append(col(TemplateVersion.modality) == modality)
    return await _list_details(context, practitioner, *conditions)


async def create_template(context: Context, practitioner: Practitioner, content: TemplateContent) -> TemplateDetail:
    template = ActivityTemplate(practitioner_id=practitioner.id, created_at=context.now)
    context.db_session.add(template)
    return await _save_own_content(context, practitioner, template, content)


async def update_template(
    context: Context, practitioner: Practitioner, template_id: UUID, content: TemplateContent
) -> TemplateDetail:
    template = await _lock_own_template(context, practitioner, template_id)
    _check_not_retired(template)
    return await _save_own_content(context, practitioner, template, content)


async def retire_template(context: Context, practitioner: Practitioner, template_id: UUID) -> None:
    """Remove the template from the library. Its assignments keep running."""
    template = await _lock_own_template(context, practitioner, template_id)
    template.retired_at = template.retired_at or context.now


async def get_assignable_version(context: Context, practitioner: Practitioner, template_id: UUID) -> TemplateVersion:
    result = await context.db_session.exec(
        select(ActivityTemplate, TemplateVersion).where(
            _IS_CURRENT_VERSION, _is_visible_to(practitioner), ActivityTemplate.id == template_id
        )
    )
    row = result.first()
    if row is None:
        raise NotFoundError("template", template_id)
    template, version = row
    _check_not_retired(template)
    return version


async def save_version(context: Context, template: ActivityTemplate, content: VersionContent) -> None:
    """Add `content` as the template's next version, unless it equals the current one."""
    await context.db_session.flush()
    current_version = await context.db_session.get(TemplateVersion, (template.id, template.current_version))
    fields = _get_content_fields(content)
    if current_version is not None and _get_content_fields(current_version) == fields:
        return
    template.current_version += 1
    context.db_session.add(
        TemplateVersion(template_id=template.id, version=template.current_version, created_at=context.now, **fields)
    )


async def _save_own_content(
    context: Context, practitioner: Practitioner, template: ActivityTemplate, content: TemplateContent
) -> TemplateDetail:
    await save_version(context, template, VersionContent.model_validate(content))
    (detail,) = await _list_details(context, practitioner, col(ActivityTemplate.id) == template.id)
    return detail


async def _list_details(
    context: Context, practitioner: Practitioner, *conditions: ColumnElement[bool]
) -> list[TemplateDetail]:
    """Order the templates by their last use, then the practitioner's own before the built-in ones."""
    last_sent_at = (
        select(func.max(Assignment.created_at))
        .where(Assignment.practitioner_id == practitioner.id, Assignment.template_id == ActivityTemplate.id)
        .scalar_subquery()
        .label("last_sent_at")
    )
    result = await context.db_session.exec(
        select(ActivityTemplate, TemplateVersion, last_sent_at)
        .where(_IS_CURRENT_VERSION, _is_visible_to(practitioner), *conditions)
        .order_by(last_sent_at.desc().nulls_last(), col(ActivityTemplate.sort_order), col(TemplateVersion.title))
    )
    return [
        TemplateDetail(
            id=template.id,
            version=version.version,
            is_own=template.practitioner_id is not None,
            last_sent_at=sent_at,
            **_get_content_fields(version),
        )
        for template, version, sent_at in result
    ]


def _get_content_fields(source: VersionContent | TemplateVersion) -> dict[str, Any]:
    return {name: getattr(source, name) for name in VersionContent.model_fields}


def _is_visible_to(practitioner: Practitioner) -> ColumnElement[bool]:
    owner_id = col(ActivityTemplate.practitioner_id)
    return or_(owner_id.is_(None), owner_id == practitioner.id)


async def _lock_own_template(context: Context, practitioner: Practitioner, template_id: UUID) -> ActivityTemplate:
    result = await context.db_session.exec(
        select(ActivityTemplate)
        .where(ActivityTemplate.id == template_id, ActivityTemplate.practitioner_id == practitioner.id)
        .with_for_update()
    )
    template = result.first()
    if template is None:
        raise NotFoundError("template", template_id)
    return template


def _check_not_retired(template: ActivityTemplate) -> None:
    if template.retired_at is not None:
        raise ConflictError(f"template {template.id} is retired", code="template_retired")
