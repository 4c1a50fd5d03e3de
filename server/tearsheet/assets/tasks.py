from celery import shared_task

from tearsheet.assets import renditions
from tearsheet.assets.downloads import find_asset

MAX_PRERENDERED_SEGMENT_COUNT = 64


@shared_task(name="render_asset")
def render_asset(account_id: str, ref: str) -> None:
    asset = find_asset(account_id, ref)
    if asset is None:
        return
    # Separate calls release the lock in between, so a request for the thumbnail waits for it only.
    renditions.ensure_renditions(asset, [renditions.describe_thumb(asset)])
    renditions.ensure_preview(asset)
    segment_count = min(renditions.count_segments(asset), MAX_PRERENDERED_SEGMENT_COUNT)
    for index in range(0, segment_count, renditions.SEGMENT_GROUP_SIZE):
        renditions.ensure_renditions(asset, renditions.describe_segment_group(asset, index))
