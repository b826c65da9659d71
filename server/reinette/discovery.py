"""Module discovery, so that adding a domain edits no central registry."""

from importlib import import_module
from pkgutil import walk_packages
from types import ModuleType
from typing import Any


def import_submodules(package: ModuleType) -> list[ModuleType]:
    module_infos = walk_packages(package.__path__, prefix=f"{package.__name__}.")
    return [import_module(module_info.name) for module_info in module_infos]


def collect_attributes(package: ModuleType, name: str) -> list[Any]:
    """Return attribute `name` of each submodule of `package` that has one, by module name."""
    return [getattr(module, name) for module in import_submodules(package) if hasattr(module, name)]
