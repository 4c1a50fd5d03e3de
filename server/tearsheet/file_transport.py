"""kombu's file system transport, made safe against crashes and a full disk.

The original writes messages and bindings in place, and a half-written file stops the worker.
"""

import logging
import time
from pathlib import Path
from queue import Empty
from typing import Any
from uuid import uuid4

from kombu.transport import filesystem
from kombu.utils.json import dumps

logger = logging.getLogger(__name__)


class FileChannel(filesystem.Channel):
    # Without fanout exchanges, which only remote control uses, no bindings are written.
    supports_fanout = False

    def _put(self, queue: str, payload: dict[str, Any], **kwargs: Any) -> None:  # type: ignore[override]
        # Consumers take the names that end in the queue's name and ".msg", in sorted order.
        partial_path = Path(self.data_folder_out, f"{time.time_ns()}_{uuid4()}.{queue}.partial")
        try:
            partial_path.write_text(dumps(payload))
            partial_path.rename(partial_path.with_suffix(".msg"))
        finally:
            partial_path.unlink(missing_ok=True)

    def _get(self, queue: str) -> Any:  # type: ignore[override]
        try:
            return super()._get(queue)
        except ValueError as error:
            logger.warning("Dropped a task message that a power failure left incomplete")
            raise Empty from error


class FileTransport(filesystem.Transport):
    Channel = FileChannel
