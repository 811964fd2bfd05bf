"""The files in the upload directory."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path

import aiofiles
import aiofiles.os


class ImageStorage:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    def get_path(self, file_name: str) -> Path:
        return self._directory / file_name

    async def write_file(self, file_name: str, content: bytes) -> None:
        """Write atomically: after a crash, the file is complete or absent."""
        await aiofiles.os.makedirs(self._directory, exist_ok=True)
        temporary_path = self._get_temporary_path(file_name)
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, self.get_path(file_name))

    async def delete_file(self, file_name: str) -> None:
        for path in (self.get_path(file_name), self._get_temporary_path(file_name)):
            with suppress(FileNotFoundError):
                await aiofiles.os.remove(path)

    def _get_temporary_path(self, file_name: str) -> Path:
        return self.get_path(f"{file_name}.part")
