"""The visibility rules, stated independently of the server's implementation."""

from dataclasses import dataclass, field

from tests.support.device_client import DeviceClient
from tests.support.live_view import LiveView


def get_force(unit):
    return unit.split("/")[0]


@dataclass
class ModelPlayer:
    device: DeviceClient
    view: LiveView | None = None  # None while the phone is offline.
    unit: str | None = None  # None while the device is not a member.
    unlocked_units: set[str] = field(default_factory=set)
    is_marshal: bool = False
    is_removed: bool = False

    def end_membership(self):
        self.unit = None
        self.unlocked_units = set()
        self.is_marshal = False

    def may_see_force(self, force):
        return self.unit is not None and (self.is_marshal or get_force(self.unit) == force)

    def may_see_player(self, other):
        if other.unit is None:
            return False
        return self.may_see_force(get_force(other.unit)) or other.unit in self.unlocked_units
