"""Process-wide settings of the garbage collector and the C allocator."""

import ctypes
import gc
import platform

# Each batch allocates several objects per socket, so the default of 700 collects constantly.
_GC_ALLOCATION_THRESHOLD = 50_000
# A closed socket is a reference cycle in an old generation. At the default of 10, these accumulate.
_GC_OLD_GENERATION_THRESHOLD = 0

# By default glibc puts snapshot-sized buffers on the heap, which each new socket then fragments.
_MMAP_THRESHOLD_BYTES = 64 * 1024
_M_MMAP_THRESHOLD = -3  # The parameter's number in mallopt(3).


def tune_memory_management() -> None:
    """Call this after building the application, whose objects the collector then skips."""
    gc.freeze()
    gc.set_threshold(
        _GC_ALLOCATION_THRESHOLD, _GC_OLD_GENERATION_THRESHOLD, _GC_OLD_GENERATION_THRESHOLD
    )
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).mallopt(_M_MMAP_THRESHOLD, _MMAP_THRESHOLD_BYTES)
