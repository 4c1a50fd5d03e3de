from celery import shared_task

from tearsheet.assets import renditions
from tearsheet.assets.downloads import find_asset


@shared_task(name="render_asset")
def render_asset(account_id: str, ref: str) -> None:
    asset = find_asset(account_id, ref)
    if asset is None:
        return
    # Separate calls release the lock in between, so a request for the thumbnail waits for it only.
    renditions.ensure_renditions(asset, [renditions.describe_thumb(asset)])
    previews = [] if renditions.is_own_preview(asset) else [renditions.describe_preview(asset)]
    renditions.ensure_renditions(asset, previews + renditions.describe_segment_group(asset, 0))
