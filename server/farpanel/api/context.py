"""Gives each request one `ServiceContext`."""

from flask import Flask, current_app, g

from farpanel.services.context import ServiceContext, ServiceContextFactory

_EXTENSION_NAME = "farpanel"


def register_context_factory(app: Flask, context_factory: ServiceContextFactory) -> None:
    app.extensions[_EXTENSION_NAME] = context_factory
    app.teardown_appcontext(_close_context)


def get_context_factory(app: Flask) -> ServiceContextFactory:
    context_factory: ServiceContextFactory = app.extensions[_EXTENSION_NAME]
    return context_factory


def get_context() -> ServiceContext:
    if "service_context" not in g:
        g.service_context = get_context_factory(current_app).create_context()
    context: ServiceContext = g.service_context
    return context


def _close_context(_error: BaseException | None) -> None:
    context: ServiceContext | None = g.pop("service_context", None)
    if context is not None:
        context.session.close()
