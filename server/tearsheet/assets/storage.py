"""Where asset files live. Renditions are a cache that the originals can always rebuild."""

import shutil
from pathlib import Path

from tearsheet.assets.models import Asset
from tearsheet.settings import get_settings


def get_originals_root() -> Path:
    return get_settings().data_directory / "originals"


def get_renditions_root() -> Path:
    return get_settings().data_directory / "renditions"


def get_original_path(asset: Asset) -> Path:
    return get_originals_root() / asset.account_id / asset.storage_key


def get_rendition_path(asset: Asset, name: str) -> Path:
    return get_renditions_root() / asset.account_id / asset.storage_key / name


def remove_directory(path: Path) -> None:
    if path.exists():
        shutil.rmtree(path)


def remove_asset_files(account_id: str, storage_key: str) -> None:
    remove_directory(get_renditions_root() / account_id / storage_key)
    (get_originals_root() / account_id / storage_key).unlink(missing_ok=True)


def remove_account_files(account_id: str) -> None:
    remove_directory(get_renditions_root() / account_id)
    remove_directory(get_originals_root() / account_id)
