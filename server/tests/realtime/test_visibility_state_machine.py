from random import Random

import pytest
from hypothesis import HealthCheck, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.support.visibility_machine import PROTECTED_UNITS, STEP_COUNT, UNITS, VisibilityMachine


@pytest.fixture
def machine(migrated_database_url):
    state_machine = VisibilityMachine(migrated_database_url)
    yield state_machine
    state_machine.teardown()


def list_actions(machine, random):
    """Return one call of each rule, with arguments that `random` chooses."""

    def choose_index():
        return random.randrange(len(machine.players))

    return [
        lambda: machine.join(index=choose_index(), unit=random.choice(UNITS)),
        lambda: machine.leave_and_rejoin(index=choose_index(), unit=random.choice(UNITS)),
        lambda: machine.move_player(index=choose_index(), unit=random.choice(UNITS)),
        lambda: machine.unlock(index=choose_index(), unit=random.choice(PROTECTED_UNITS)),
        lambda: machine.change_password(unit=random.choice(PROTECTED_UNITS)),
        lambda: machine.toggle_marshal(index=choose_index()),
        lambda: machine.place_marker(index=choose_index()),
        lambda: machine.delete_oldest_marker(index=choose_index()),
        lambda: machine.disconnect(index=choose_index()),
        machine.reconnect,
    ]


def test_every_client_has_exactly_the_players_it_may_see(migrated_database_url):
    run_state_machine_as_test(
        seed(1)(lambda: VisibilityMachine(migrated_database_url)),
        settings=settings(
            max_examples=10,
            stateful_step_count=STEP_COUNT,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )


# Hypothesis enables only some rules in each example, so a short run misses many combinations.
@pytest.mark.parametrize("random_seed", range(10))
def test_visibility_holds_when_every_action_occurs(machine, random_seed):
    random = Random(random_seed)
    machine.start_game(steps_per_batch=random.randint(1, 3))
    actions = [
        *list_actions(machine, random) * 2,
        lambda: machine.remove(index=random.randrange(4)),
    ]
    random.shuffle(actions)

    for action in [*actions, machine.end_operation]:
        action()
        machine.check_clients()
